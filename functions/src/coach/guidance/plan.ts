import { CURRENT_ABILITY, SESSION_STEPS, VET_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

const STEP_BACK_TEXTS = [
  '[isDoorPractice] If {name} gets uneasy, stop there and log it. Mild signs repeat the level and distress makes it easier, so a hard day never leaves you stuck.',
  '[!isDoorPractice] If {name} shows any worry, come back right away and log when it began. Mild signs repeat the time, distress shortens it, and two hard sessions in a row switch to door practice.',
];

const PLAN_RULE_TEXTS = [
  '[isDoorPractice] Door practice has six levels, from picking up keys to closing the door behind you. Two calm sessions move {name} up a level, mild signs repeat it, and distress goes back one.',
  '[!isDoorPractice] After a calm absence the plan adds about 15%. Mild signs repeat the time, and distress drops it below {name}’s last calm one. I also read the longer history, and suggest less when a full step looks risky.',
];

export const PLAN_GUIDANCE = {
  'plan-reason': {
    question: 'Why is this the plan?',
    relatedTopics: ['go-faster', 'reading-signs', 'forecast'],
    answers: {
      paused: {
        lead: '[isPaused] The plan is paused because {name} was distressed three days in a row. Pain or illness can be behind a run like that, so sessions won’t get harder until you confirm the vet advice on Today.',
        detail: 'Meanwhile the plan is {planTarget}, and resting is fine too.',
        step: VET_STEPS,
        reason:
          'One hard day is normal. Three in a row, even as the plan got easier, suggests something besides training is troubling {name}. Practicing through that would only rehearse the fear.',
      },
      rules: {
        pattern:
          /how (do|does) (you|it|the \w+|logging)|who decides|algorithm|formula/,
        lead: PLAN_RULE_TEXTS,
        detail: 'That’s how we got to {planTarget} for {when}.',
        step: SESSION_STEPS,
      },
      notPaused: {
        pattern: /paused/,
        lead: '{name}’s plan isn’t paused now. It pauses after three distressed days in a row, until you confirm the vet advice on Today.',
        step: SESSION_STEPS,
      },
      pastStepBack: {
        pattern: /why did .{0,20}(drop|go down|go back|step back|get shorter)/,
        lead: '[!wasLastDistressed lastStepBack] After a distressed session, the plan goes back below {name}’s last calm step. A scare makes even familiar steps harder for a few days, and an easy win restores trust fastest.',
        detail: ['{lastStepBack}', 'The plan is now at {planTarget}.'],
        step: SESSION_STEPS,
      },
      pastTarget: {
        pattern: /why (was|were|did)/,
        lead: '[askedDay !asksAboutToday laterSessions] Each of {name}’s steps follows from the session before. {earlierSession} That led to {sessionTarget} {askedDay}.',
        step: SESSION_STEPS,
        attachments: ['askedSession'],
      },
      doorPractice: {
        pattern:
          /door practice|keys|cues|(real|timed|actual) absence|actually leav|not leaving|pre ?departure/,
        lead: [
          '[isDoorPractice hasCueOnset !best] You told me {name} starts to worry while you get ready, so a timed absence would begin with a dog who is already upset. Door practice fixes that part first.',
          '[isDoorPractice] Absences are too hard for {name} just now, so door practice builds confidence without leaving them alone.',
        ],
        detail:
          'You’re on level {level}, and one calm session at level 6 opens timed absences.',
        step: SESSION_STEPS,
      },
      notShorter: {
        pattern:
          /(go|gone|went) down|shorter|lower|less time|drop|reduc|shaved/,
        lead: '[isPlanLonger] The plan actually went up, to {planTarget}. {lastSession}',
        detail: [
          'If you’re seeing {target}, that’s my gentler suggestion. {suggestionReason}',
          'It steps back only after a distressed session.',
        ],
        step: SESSION_STEPS,
        attachments: ['easierTarget'],
      },
      suggestion: {
        pattern:
          /suggest|recommend|your pick|coachs pick|two (different )?(times|targets|numbers)|which (one|time|target)/,
        lead: [
          'I suggest level {targetLevel} in place of the plan’s level {level}. {suggestionReason}',
          'I suggest {target} in place of the plan’s {planTarget}. {suggestionReason}',
        ],
        detail: [
          '[!wasLastCalm] {lastSession}',
          'I count {hardSessionCount} lately, the latest {lastHardDay}.',
          '{lastSession}',
        ],
        step: [
          ...VET_STEPS,
          'You can choose either when you start, and the plan builds on the one you pick.',
        ],
        attachments: ['easierTarget'],
      },
      stepBack: {
        lead: '[isPlanShorter wasLastDistressed] The absence {lastDay} was too much for {name}, so the plan steps back to {planTarget}, safely under their last calm time.',
        detail: [
          '[suggestionReason] After a scare, even an old time can feel hard, so my own pick is a little shorter still.',
          '{recoveries}',
          'You did nothing wrong, and an easy win is the quickest way back.',
        ],
        step: SESSION_STEPS,
        attachments: ['easierTarget'],
      },
      plan: {
        lead: [
          '[!hasSessions] {planReason} That makes the first session {planTarget}.',
          '[wasLastCalm isPlanLonger] {lastSession} A calm session earns one small step up, so the plan for {when} is {planTarget}.',
          'The plan for {when} is {planTarget}. {planReason}',
        ],
        detail: [
          'I’d go a little easier, with {target}. {suggestionReason}',
          '[!isDoorPractice] {lastSession}',
        ],
        step: [
          ...VET_STEPS,
          '[suggestionReason] You can choose either when you start.',
          'The step to watch is “{cue}.” If it draws more than a glance, pause there.',
          '[!isDoorPractice] Treat it as a ceiling, and come back sooner if you see worry.',
        ],
        attachments: ['easierTarget'],
      },
    },
    reason:
      '{name} learns only from sessions that feel safe. A step that’s slightly too easy costs you a day, while one that’s too hard can cost a week, so the plan leans toward easy.',
    more: PLAN_RULE_TEXTS,
    fallback: STEP_BACK_TEXTS,
  },

  'next-session': {
    question: [
      '[isDoneToday] What’s tomorrow’s plan?',
      'What’s today’s session?',
    ],
    relatedTopics: ['plan-reason', 'distress-during-session', 'reading-signs'],
    answers: {
      tomorrow: {
        pattern: /tomorrow|after (this|that|today)/,
        lead: '[!isDoneToday] Tomorrow depends on today’s session, which is {target}. If {name} stays calm, tomorrow’s plan will be {targetIfCalm}.',
        detail:
          'Mild signs would repeat today’s step, and distress would make it easier.',
        step: [
          ...VET_STEPS,
          'Log today’s result and you’ll see tomorrow’s plan right away.',
        ],
      },
      next: {
        verdict: '[isDoneToday] Today’s session is done.',
        lead: [
          '{When}, {name} has {target}, which goes as far as “{cue}.” You’ll do each step {repetitions}, about {sessionLength} with rests.',
          '{When}, {name} has {warmUps} and then one absence of {target}, about {sessionLength} in all.',
          '{When}, {name} has a single absence of {target}.',
        ],
        detail: [
          'That’s my suggestion, a little under the plan’s {planTarget}. {suggestionReason}',
          '{planReason}',
        ],
        step: [
          ...VET_STEPS,
          '[canTrain isPuppy] Start after a potty break, when they’re getting sleepy.',
          '[canTrain] Avoid the {hardTimeOfDay} if you can, since those sessions have been harder.',
          '[canTrain] Pick a quiet moment, and stop at the first hint of {mainSign}.',
          '[canTrain] Pick a moment when they’re already relaxed.',
        ],
        attachments: ['easierTarget'],
      },
    },
    reason: [
      'It follows from the last result. {lastSession} Each step builds on the one before, so it stays within reach.',
      'The aim is a session so easy that {name} barely notices it. Calm repetitions are what change the feeling, and the minutes follow.',
    ],
    more: [
      '{name}’s newest step is “{cue}.” {cueInstruction} Rest about {rest} between repetitions, and act as if nothing is happening.',
      '[!isDoorPractice] Set up your camera first, then leave the way you normally would. Watch {name} the whole time, tap “Mark first sign” if you see worry, and come back in quietly.',
    ],
    fallback: STEP_BACK_TEXTS,
  },

  forecast: {
    question: [
      '[goalDate] Will we reach our goal in time?',
      'How long will this take?',
    ],
    relatedTopics: ['must-leave', 'go-faster', 'progress-summary'],
    answers: {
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
          '[isDeadlineLikely] {deadline} looks realistic.',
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
          '[!isDoorPractice] {trend}',
          'A nearer milestone is {nextMilestone}, roughly {milestoneForecast} away.',
        ],
        step: [
          '[deadline !isDeadlineLikely] Line up a sitter, daycare or a friend for that date, and keep the steps small.',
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
