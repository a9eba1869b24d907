import { CURRENT_ABILITY, SESSION_STEPS, VET_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

export const FORECAST_GUIDANCE = {
  forecast: {
    question: [
      '[goalDate] Will we reach our goal in time?',
      'How long will this take?',
    ],
    relatedTopics: ['must-leave', 'go-faster', 'progress-summary'],
    answers: {
      recovery: {
        pattern:
          /(get|be|go) back (to (that|where|normal|\d)|there)|bounce back/,
        lead: '[setbackDay] Most dogs do get back, and faster than the first time, because the learning is still there. {name} has already shown that {best} is possible.',
        detail: [
          '[needsVet] It depends on finding what changed, though.',
          '{recoveries}',
        ],
        step: SESSION_STEPS,
      },
      firstAbsence: {
        pattern:
          /actually leave|(real|timed) absences|door practice|keys|out the door/,
        lead: [
          '[canTrain] {name} is on level {level} of 6, so timed absences are about {remainingDoorSessions} away. Allow for a few repeats along the way, and expect the first absences to be very short.',
          '[!asked] You’re there. {name} finished door practice {levelsFinishedDay}, and is on timed absences now.',
        ],
        step: SESSION_STEPS,
      },
      overLimit: {
        lead: '[isAskedOverLimit] I wouldn’t aim for {asked} in one stretch. {Limit} is the most {name} should be left, even once being alone feels easy.',
        detail: CURRENT_ABILITY,
        step: 'Plan a sitter or daycare for long days now. Later, a midday visit can split the day in two.',
      },
      vetFirst: {
        lead: '[needsVet] I can’t give you an honest estimate while {name} is struggling, with signs in {latestSignShare}. Once sessions are calm and growing again, I can.',
        detail:
          '[goalDate] Arrange cover for {goalDate}, so the date puts no pressure on either of you.',
        step: VET_STEPS,
      },
      alreadyReached: {
        lead: [
          '[isAskedComfortable] You’re already there. {name} is comfortable for about {comfortableTime}, which covers {asked}.',
          '[isAskedWithinTarget] Very soon. {name}’s session {when} is {target}, so one calm result gets you to {asked}.',
        ],
        step: 'See it go calmly a few times on camera before you rely on it.',
      },
      duration: {
        verdict: [
          '[isDeadlineLikely] {deadline} could be within reach.',
          '[isDeadlineUnlikely] {deadline} is very likely too soon.',
          '[askedForecast] {deadline} is possible, but it could be close.',
        ],
        lead: [
          '[isAskedEstimated] That takes about {asked} alone. At {name}’s recent pace, it’s roughly {askedForecast} away, though setbacks can stretch that.',
          'At {name}’s recent pace, {asked} is roughly {askedForecast} away. That’s an estimate, and setbacks can stretch it.',
          '[isDoorPractice] I can’t estimate {asked} until {name} is doing timed absences. You’re on level {level} of 6 in door practice, and about two weeks of absences after that will show the pace.',
          '[isFlat] I can’t put a date on {asked} while {name}’s calm time is holding level. Once it grows again, I can give you a range.',
          '[isDeclining] I can’t put a date on {asked} while {name}’s calm time is dipping. Once it grows again, I can give you a range.',
          'It’s too early to say when {name} will reach {asked}. I need about two weeks of steadily growing absences to give you an honest range.',
        ],
        detail: [
          '[isAskedDistant askedForecast] It’s a long way to project from {comfortableTime}, and many dogs slow down, so hold it loosely.',
          '[!isDoorPractice] {trend}',
          '[!isAskedNear] A nearer milestone is {nextMilestone}, roughly {milestoneForecast} away.',
        ],
        step: [
          '[deadline] Have a sitter, daycare or a friend in reserve for that date, and keep the steps small.',
          ...SESSION_STEPS,
        ],
      },
      goal: {
        pattern:
          /goal|in time|on (track|course)|ready|office|work|deadline|make it/,
        lead: [
          '[isGoalOutOfReach] Probably not by {goalDate}. At {name}’s recent pace, {goal} is roughly {goalForecast} away, and rushing tends to cause setbacks.',
          '[isFlat !isGoalOverLimit !isGoalOutOfReach !isGoalReached] It’s hard to say when {name} will reach {goal}, because progress has leveled off. Have backup care ready.',
          '{goalAssessment}',
        ],
        detail: [
          '[isImproving wasLastCalm] Meanwhile, the training is working. {trend}',
          ...CURRENT_ABILITY,
        ],
        step: [
          '[isGoalOutOfReach] Start arranging a sitter, daycare or friend from {goalDate}, so the date puts no pressure on either of you.',
          '[isGoalOverLimit] Start arranging that cover now, and keep training toward a half day.',
          ...SESSION_STEPS,
        ],
      },
      deadline: {
        lead: [
          '[isImproving] By {deadline}, {name}’s recent pace points to somewhere between {slowMilestone} and {fastMilestone}. That’s an estimate, so plan around the low end.',
          '[isImproving] By {deadline}, {name} might reach about {fastMilestone} if things go well. That’s an estimate, so don’t build plans on it.',
          'I can’t yet say where {name} will be by {deadline}. Most dogs need months to reach whole hours, so I wouldn’t count on long absences by then.',
        ],
        detail: CURRENT_ABILITY,
        step: 'If you’ll need to be out for longer by then, start lining up a sitter or daycare now.',
      },
      general: {
        lead: [
          'At {name}’s recent pace, the next milestone of {nextMilestone} is roughly {milestoneForecast} away. That’s enough to {nextActivity}. Whole hours usually take months, and no one can promise a date.',
          '[isDoorPractice] Think in weeks to months. {name} is on level {level} of 6 in door practice, and timed absences come next. About two weeks of those will let me give you a range.',
          '[isFlat] Most dogs need months. {name}’s calm time is holding level just now, so a date from me would be a guess.',
          'Most dogs need weeks to months, and the first minutes are the slowest. After about two weeks of steadily growing absences, I can give you a range from {name}’s own pace.',
        ],
        detail: ['{goalAssessment}', '[!isDoorPractice] {trend}'],
        step: [
          '[!goal milestoneForecast] Set a goal in Settings, or name a time here, and I’ll estimate that too.',
          ...SESSION_STEPS,
        ],
      },
    },
    reason: [
      '[milestoneForecast] I take the rate at which {name}’s calm time has grown over recent weeks, hard days included, and allow for it running faster or slower. That’s why you get a range.',
      '[!milestoneForecast] A forecast needs a steady upward run of timed absences, and {name}’s log doesn’t have one right now. Dogs vary too much for an average to help you.',
    ],
    more: 'Each step is a share of the last, so gains that start as seconds later become minutes. What helps {name} most is practicing about five days a week, with no frightening absences in between.',
    fallback:
      'If {name} isn’t ready when you need it, cover the gap with a sitter, daycare or a friend, and keep training. If progress stays slow for a month, ask your vet what else could help.',
  },
} satisfies GuidanceByTopic;
