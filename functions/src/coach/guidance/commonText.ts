export const REPEAT_PREFIX = 'My answer still stands.';

export const NOTHING_TO_ADD_TEXT =
  'That’s everything I can tell you about that from {name}’s log. Try it over the next few sessions and note what you see, and we’ll have more to go on. A certified separation anxiety trainer can go further by watching your videos.';

export const UNCLEAR_TEXTS = [
  'I want to get this right for {name}, and I’m not sure I understood. Is one of these close? You can also say it another way.',
  'Sorry, I didn’t quite follow. Tell me what {name} did, or what you’re trying to decide, or tap the closest question below.',
];

export function describeDogSwitch(dogName: string, otherName: string): string {
  return `This is ${dogName}’s conversation, so I’m working from their log here.\n\nTo ask about ${otherName}, tap the name at the top of the screen and choose ${otherName}. Each dog has their own plan and conversation.`;
}

export const VET_STEPS = [
  '[followsRedFlag] Given what you told me earlier, hold off on sessions until you’ve spoken to a vet.',
  '[needsVet] Please book a vet check before you ask for more time alone.',
  '[needsVet] Until a vet has had a look, keep any practice very easy, or rest.',
  '[needsVet] A checkup comes first, and the summary in Settings will help your vet.',
];

export const OPEN_SESSION_STEPS = [
  '[isAwaitingLog] Today’s session still needs its log, so tap “Log how it went” on Today.',
  '[openTarget !isAwaitingLog] Today’s session is still open, so go back to Today to finish and log it.',
];

/** For answers whose next step is the next session. */
export const SESSION_STEPS = [
  ...VET_STEPS,
  ...OPEN_SESSION_STEPS,
  '[canTrain !hasSessions] Start with {target} {when}, and log what you see.',
  '[canTrain hasSessions] Aim for {target} {when}, and stop early if you see any worry.',
  '[canTrain !isDoorPractice] All you need {when} is one calm absence of {target}.',
  '[canTrain] All you need {when} is one calm, boring session at level {targetLevel}.',
  '[canTrain] Choose a sleepy moment for {when}’s session.',
  '[canTrain] Add a short note to {when}’s session, so we have more to go on.',
];

export const CURRENT_ABILITY = [
  '[needsVet] Right now even practice is hard for {name}, so real time alone is too much.',
  '[isDoorPractice !needsVet] {name} is on door practice, so any real time alone is too much for now.',
  '[levelsFinishedDay !hasAbsences] {name} has finished door practice but hasn’t tried a timed absence, so real time alone is still too much.',
  '{name} is comfortable for about {comfortableTime} at the moment.',
  '[!hasSessions !isDoorPractice] You told me {name} manages about {baseline} at the moment.',
  '[hasAbsences !best !isDoorPractice !needsVet] {name} hasn’t had a calm absence yet, so any real time alone is too much for now.',
];

/** Answers a yes/no question about the direction of progress. */
export const TREND_VERDICTS = [
  '[isTooEarly asksIfImproving] It’s too early to say.',
  '[isTooEarly asksIfDeclining] It’s too early to say.',
  '[isImproving asksIfImproving wasLastCalm] Yes.',
  '[isImproving asksIfImproving] Overall, yes.',
  '[isImproving asksIfDeclining wasLastCalm] No.',
  '[isImproving asksIfDeclining] Overall, no.',
  '[isImproving asksIfFlat] No.',
  '[isFlat asksIfImproving] Not lately.',
  '[isFlat asksIfDeclining] No, you’re holding steady.',
  '[isFlat asksIfFlat] For now, yes.',
  '[isDeclining asksIfImproving] Not right now.',
  '[isDeclining asksIfDeclining] Lately, yes.',
];
