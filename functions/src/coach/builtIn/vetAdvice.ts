import {
  describeRedFlag,
  describeSustainedDecline,
  detectRedFlags,
  filterRecentDays,
  findNoteRedFlags,
  getVetAdvice,
  type CoachTopic,
  type VetAdvice,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import { formatDay } from '../facts/formatters';
import type { Interpretation } from '../query/interpretMessage';
import { isBareDeclineQuestion } from '../query/polarity';

const NOTE_DAY_COUNT = 7;
/** A referral from the records is shown again only after this many replies without it. */
const REFERRAL_INTERVAL = 3;

const REFERRAL_TOPICS: readonly CoachTopic[] = [
  'progress-summary',
  'plan-reason',
  'next-session',
  'forecast',
  'regression',
  'plateau',
  'go-faster',
  'senior',
  'professional-help',
];

function describeNoteRedFlag({
  dog,
  recentSessions,
  currentDate,
}: CoachContext): string | undefined {
  const [match] = findNoteRedFlags(
    filterRecentDays(recentSessions, currentDate, NOTE_DAY_COUNT),
  );
  return (
    match &&
    `Your note ${formatDay(match.date, currentDate)} is worth raising with a vet. ${describeRedFlag(match.redFlag, dog.name)}`
  );
}

function describeRecordedConcern(context: CoachContext): string | undefined {
  const { dog, plan, insights } = context;
  if (insights.sustainedDecline) {
    return describeSustainedDecline(insights.sustainedDecline, dog.name);
  }
  return plan.isPaused
    ? `The plan is paused after three distressed days in a row. ${describeRedFlag('worsening', dog.name)}`
    : describeNoteRedFlag(context);
}

/** Returns the Vet Advice card that the message itself calls for. */
export function selectReportedVetAdvice(
  context: CoachContext,
  { safety, queries }: Interpretation,
): VetAdvice | undefined {
  const { name, redFlags: profileRedFlags } = context.dog;
  const topics = queries.map(({ topic }) => topic);
  const asksForReferral =
    safety.redFlags.length === 0 && topics.includes('professional-help');
  const redFlagAdvice = getVetAdvice(
    {
      ...safety,
      redFlags: asksForReferral ? profileRedFlags : safety.redFlags,
    },
    name,
  );
  if (redFlagAdvice) {
    return redFlagAdvice;
  }
  // The reply answers such a question from the log, but red-flag words always add the card.
  if (
    queries.some(
      ({ text }) =>
        isBareDeclineQuestion(text) && detectRedFlags(text).length > 0,
    )
  ) {
    return { reason: describeRedFlag('worsening', name), isEmergency: false };
  }
  if (topics.includes('urgent-safety')) {
    return {
      reason: `If ${name} seems hurt, unwell or unlike themselves, a vet should take a look today.`,
      isEmergency: false,
    };
  }
  return undefined;
}

/** Returns the Vet Advice card that the dog's records call for, unless it was shown recently. */
export function selectRecordedVetAdvice(
  context: CoachContext,
  { safety, queries }: Interpretation,
): VetAdvice | undefined {
  const precedingReplies = queries.some(({ topic }) =>
    REFERRAL_TOPICS.includes(topic),
  )
    ? context.sameDayReplies.slice(-REFERRAL_INTERVAL)
    : context.sameDayReplies;
  const reason =
    safety.isOwnerInCrisis || precedingReplies.some(reply => reply.vetAdvice)
      ? undefined
      : describeRecordedConcern(context);
  return reason ? { reason, isEmergency: false } : undefined;
}
