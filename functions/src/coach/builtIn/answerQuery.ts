import type { Facts } from '../facts';
import { GUIDANCE } from '../guidance';
import { NOTHING_TO_ADD_TEXT, REPEAT_PREFIX } from '../guidance/commonText';
import { ELABORATIONS, type Answer, type Templates } from '../guidance/types';
import { matchesWords } from '../query/text';
import type { Query } from '../query/types';
import { renderTemplates } from './templates';

/** Shorter sentences, such as "Not yet.", may recur. */
const MIN_DISTINCT_SENTENCE_LENGTH = 25;

/** The part of a reply that answers one query. */
export interface Section {
  query: Query;
  facts: Facts;
  /** `topic.key`, where `key` names the answer within the topic's guidance. */
  answerId: string;
  lead: string;
  detail?: string;
  step?: string;
  attachments?: Answer['attachments'];
}

function splitSentences(text: string): string[] {
  return text.split(/(?<=[.?!]”?)\s+/);
}

function isRepeated(sentence: string, previousText: string): boolean {
  return (
    sentence.length >= MIN_DISTINCT_SENTENCE_LENGTH &&
    previousText.includes(sentence)
  );
}

function findUnusedText(
  templates: Templates | undefined,
  facts: Facts,
  previousText: string,
): string | undefined {
  return renderTemplates(templates, facts).find(
    text =>
      !splitSentences(text).some(sentence =>
        isRepeated(sentence, previousText),
      ),
  );
}

function selectAnswer(
  { topic, text }: Query,
  facts: Facts,
): { answerId: string; answer: Answer; lead: string } {
  for (const [key, answer] of Object.entries(GUIDANCE[topic].answers)) {
    const [lead] = renderTemplates(answer.lead, facts);
    if (lead && (!answer.pattern || matchesWords(answer.pattern, text))) {
      return { answerId: `${topic}.${key}`, answer, lead };
    }
  }
  throw new Error(`topic ${topic} has no unconditional answer`);
}

/** Returns `lead` up to the first sentence that names the dog. */
function summarizeLead(lead: string, dogName: string): string {
  const sentences = splitSentences(lead);
  const nameIndex = sentences.findIndex(sentence => sentence.includes(dogName));
  return nameIndex < 0 ? lead : sentences.slice(0, nameIndex + 1).join(' ');
}

/** Answers `query` from the guidance, avoiding sentences that `previousText` contains. */
export function answerQuery(
  query: Query,
  facts: Facts,
  previousText: string,
): Section {
  const guidance = GUIDANCE[query.topic];
  const { answerId, answer, lead } = selectAnswer(query, facts);
  const section = { query, facts, answerId };
  // An emergency or crisis answer is given in full every time.
  const { isUrgent } = facts;
  const isRepeatable = isUrgent || answer.isRepeatable || guidance.isRepeatable;
  const elaboration = findUnusedText(
    [query.elaboration ?? [], ELABORATIONS]
      .flat()
      .flatMap(kind => [answer[kind] ?? [], guidance[kind]].flat()),
    facts,
    previousText,
  );
  if (query.elaboration && !isUrgent) {
    const [nothingToAdd = lead] = isRepeatable
      ? []
      : renderTemplates(NOTHING_TO_ADD_TEXT, facts);
    return { ...section, lead: elaboration ?? nothingToAdd };
  }

  const [verdict] = renderTemplates(answer.verdict, facts);
  // While a vet is needed, general advice must not replace the repeated answer.
  if (previousText.includes(lead) && !isRepeatable && !facts.needsVet) {
    const prefix = verdict ?? (elaboration ? '' : REPEAT_PREFIX);
    return {
      ...section,
      lead: `${prefix} ${summarizeLead(lead, String(facts.name))}`.trim(),
      detail: elaboration,
    };
  }

  const usedText = isRepeatable ? lead : `${previousText} ${lead}`;
  return {
    ...section,
    lead: verdict ? `${verdict} ${lead}` : lead,
    detail:
      findUnusedText(answer.detail, facts, usedText) ??
      findUnusedText(guidance.detail, facts, usedText),
    step: findUnusedText(answer.step, facts, usedText),
    attachments: answer.attachments,
  };
}
