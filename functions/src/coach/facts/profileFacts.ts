import {
  countDaysBetween,
  formatList,
  selectTodayGuideId,
  type RedFlag,
  type Sign,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import type { Facts } from './types';
import {
  formatDayCount,
  formatOptionalDuration,
  formatSigns,
  SIGN_NOUNS,
} from './formatters';

const RED_FLAG_NOUNS: Record<RedFlag, string> = {
  selfInjury: 'self-injury',
  refusesFoodOrWater: 'refusing food or water',
  aggression: 'aggression',
  worsening: 'things getting worse',
};

export function buildProfileFacts({
  dog,
  recentSessions,
  insights,
  currentDate,
}: CoachContext): Facts {
  const knownSigns = new Set([
    ...dog.symptoms,
    ...recentSessions.flatMap(session => session.signs),
  ]);
  const hasSign = (...signs: Sign[]): boolean =>
    signs.some(sign => knownSigns.has(sign));
  const [mainSign] = [
    ...insights.recurringSigns.map(({ sign }) => sign),
    ...knownSigns,
  ];
  const lifeStage = selectTodayGuideId(
    { ...dog, dismissedGuideIds: [] },
    currentDate,
  );
  return {
    name: dog.name,
    isPuppy: dog.ageBand === 'puppy',
    isSenior: dog.ageBand === 'senior',
    isRescue: dog.isRescue,
    timeSinceAdoption:
      dog.isRescue &&
      dog.adoptedOn &&
      formatDayCount(Math.max(1, countDaysBetween(dog.adoptedOn, currentDate))),
    isInFirstDays: lifeStage === 'rescueFirstDays',
    isInFirstWeeks: lifeStage === 'rescueFirstWeeks',
    isNewRescue: lifeStage?.startsWith('rescue'),
    hasCueOnset: dog.onsetTiming === 'departureCues',
    hasQuickOnset: dog.onsetTiming === 'withinOneMinute',
    baseline: formatOptionalDuration(dog.baselineCalmSec),
    symptoms: formatSigns(dog.symptoms),
    mainSign: mainSign && SIGN_NOUNS[mainSign],
    isVocal: hasSign('bark', 'howl'),
    isDestructive: hasSign('chew', 'scratchDoor'),
    hasChewing: hasSign('chew'),
    hasPanic: hasSign('panic'),
    hasSelfInjury: dog.redFlags.includes('selfInjury'),
    profileRedFlags: formatList(
      dog.redFlags.map(redFlag => RED_FLAG_NOUNS[redFlag]),
    ),
  };
}
