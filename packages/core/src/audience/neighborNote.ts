import type { Sign } from '../model/enums';
import { SIGN_LABELS } from '../model/labels';
import type { Dog, LocalDate, Session } from '../model/records';
import { formatList } from '../model/text';
import { getCountedSessions } from '../plan/countedSessions';
import { describeProgressForNeighbor } from './neighborProgress';

const VOCAL_SIGNS: readonly Sign[] = ['bark', 'howl', 'whine'];

export type NoteRecipient = 'neighbor' | 'landlord';

/** Returns the vocal signs that the profile or any of `sessions` reports. */
export function findVocalSigns(dog: Dog, sessions: readonly Session[]): Sign[] {
  return VOCAL_SIGNS.filter(
    sign =>
      dog.symptoms.includes(sign) ||
      sessions.some(session => session.signs.includes(sign)),
  );
}

/** Returns the suggested text for each recipient. `sessions` are this dog's, in any order. */
export function buildNeighborNotes(
  dog: Dog,
  sessions: readonly Session[],
  currentDate: LocalDate,
): Record<NoteRecipient, string> {
  const signLabels = findVocalSigns(dog, sessions).map(sign =>
    SIGN_LABELS[sign].toLowerCase(),
  );
  const noise = formatList(signLabels) || 'noise';
  const progress = describeProgressForNeighbor(
    dog.name,
    getCountedSessions(sessions),
    currentDate,
  );
  return {
    neighbor: [
      'Hi neighbor,',
      `My dog, ${dog.name}, gets anxious when left alone. I’m sorry for any ${noise} you’ve heard, and I want you to know I’m working on it.`,
      progress,
      'This takes weeks to months, and you may see me stepping in and out of my door. If you hear anything, please tell me when. It really helps.',
      'Thank you for your patience!',
    ].join('\n\n'),
    landlord: [
      'Hello,',
      `I’m writing with an update about my dog, ${dog.name}, who gets anxious when left alone. I’m sorry for any ${noise}, and I’m taking it seriously.`,
      progress,
      'This training takes weeks to months. Each session is logged, and I’m happy to share the record. If anyone reports noise, please send me the date and time so I can act on it.',
      'Thank you for your understanding.',
    ].join('\n\n'),
  };
}
