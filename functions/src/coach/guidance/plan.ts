import { OPEN_SESSION_STEPS, SESSION_STEPS, VET_STEPS } from './commonText';
import type { Answer, GuidanceByTopic } from './types';

const STEP_BACK_TEXTS = [
  '[isDoorPractice] If {name} gets uneasy, stop there and log it. Mild signs repeat the level and distress makes it easier, so a hard day never leaves you stuck.',
  '[!isDoorPractice] If {name} shows any worry, come back right away and log when it began. Mild signs repeat the time, distress shortens it, and two hard sessions in a row switch to door practice.',
];

const PLAN_RULE_TEXTS = [
  '[isDoorPractice] Door practice has six levels, from picking up keys to closing the door behind you. Two calm sessions move {name} up a level, mild signs repeat it, and distress goes back one.',
  '[!isDoorPractice] After a calm absence the plan adds about 15%. Mild signs repeat the time, and distress drops it below {name}’s last calm one. I also read the longer history, and suggest less when a full step looks risky.',
];

const OPEN_SESSION_ANSWER: Answer = {
  lead: [
    '[isAwaitingLog] {name} has done today’s session, at {openTarget}, and tomorrow’s plan depends on how it went.',
    'You and {name} have started today’s session, at {openTarget}, and the next one depends on how it goes.',
  ],
  detail:
    'Calm moves the plan forward, mild signs repeat the step, and distress makes it easier.',
  step: [...VET_STEPS, ...OPEN_SESSION_STEPS],
  isRepeatable: true,
};

export const PLAN_GUIDANCE = {
  'plan-reason': {
    question: 'Why is this the plan?',
    relatedTopics: ['go-faster', 'reading-signs', 'forecast'],
    answers: {
      resume: {
        pattern: /unpause|resume/,
        lead: '[isPaused] Open the vet advice on Today and confirm that you’ve read it. {name}’s plan can then move up again.',
        step: 'I’d still book that checkup before making anything harder.',
      },
      paused: {
        lead: '[isPaused] The plan is paused because {name} was distressed three days in a row. Pain or illness can be behind a run like that, so sessions won’t get harder until you confirm the vet advice on Today.',
        detail: [
          '[isDoorPractice] Meanwhile it offers door practice, which doesn’t leave them alone, and resting is fine too.',
          'Meanwhile the plan is {planTarget}, and resting is fine too.',
        ],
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
        pattern: /(un)?pause/,
        lead: '{name}’s plan isn’t paused now. It pauses after three distressed days in a row, until you confirm the vet advice on Today.',
        step: SESSION_STEPS,
      },
      tooHard: {
        pattern:
          /too (much|long|hard|big)|a lot|big (jump|step)|more than i|(can|could) (i|we) .{0,12}(shorter|easier|less|lower|repeat)/,
        lead: [
          '[!isDoorPractice suggestionReason] The plan’s {planTarget} could be a stretch, which is why I suggest {target}. {name} is comfortable for about {comfortableTime} right now.',
          'You know {name} best, and {target} is only a ceiling. Going easier never does harm.',
        ],
        step: 'If it still feels like too much, stop early while they’re calm, and log what you did.',
      },
      choice: {
        pattern:
          /which (one|time|target|number|should|do)|matter which|if i (pick|choose)/,
        lead: [
          '[suggestionReason] I’d pick {target} for {name}. It’s the likelier of the two to go calmly, and calm sessions are what move you forward.',
          'There’s only one target for {name} {when}: {target}. I agree with the plan on this one.',
        ],
        step: '[suggestionReason] It’s marked “Coach’s pick” when you start.',
      },
      tomorrow: {
        pattern: /tomorrow/,
        lead: '[!isDoneToday] Tomorrow isn’t set until you log today’s {target}. If {name} stays calm, the plan will be {targetIfCalm}. Mild signs repeat the step, and distress makes it easier.',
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
          /door practice|keys|cues|(real|timed|actual|proper) absence|actually leav|(not|havent|arent|dont) .{0,20}(leav|left|go(ne|ing)? out)|no timer|pre ?departure/,
        lead: [
          '[isDoorPractice hasCueOnset !hasAbsences] You told me {name} starts to worry while you get ready, so a timed absence would begin with a dog who is already upset. Door practice fixes that part first.',
          '[isDoorPractice] Absences are too hard for {name} just now, so door practice builds confidence without leaving them alone.',
          '{name} finished door practice {levelsFinishedDay}, so the plan is on timed absences now.',
        ],
        detail:
          'You’re on level {level}, and one calm session at level 6 opens timed absences.',
        step: SESSION_STEPS,
      },
      notRepeated: {
        pattern: /same|repeat|(didnt|hasnt) (change|move|go(ne)? up)/,
        lead: '[isPlanLonger] The plan did go up a little, to {planTarget}. {lastSession}',
        detail: [
          'If you’re seeing {target}, that’s my gentler suggestion, and it’s on purpose. {suggestionReason}',
          'It repeats a time only after mild signs.',
        ],
        step: SESSION_STEPS,
        attachments: ['easierTarget'],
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
          /suggest|recommend|your (pick|number)|yours|coachs pick|(two|2) (different )?(times|targets|numbers)|than the (app|plan)/,
        lead: [
          'I suggest level {targetLevel} in place of the plan’s level {level}. {suggestionReason}',
          'I suggest {target} in place of the plan’s {planTarget}. {suggestionReason}',
        ],
        detail: [
          '[!wasLastCalm] {lastSession}',
          '[hasFrequentSigns] I count {hardSessionCount} lately, the latest {lastHardDay}.',
          '{lastSession}',
        ],
        step: [
          ...VET_STEPS,
          'You can choose either when you start, and the plan builds on the one you pick.',
        ],
        attachments: ['easierTarget'],
      },
      stepBack: {
        lead: '[isPlanShorter wasLastDistressed] The absence {lastDay} was too much for {name}, so the plan steps back to {planTarget}.',
        detail: [
          '[suggestionReason] After a scare, even an old time can feel hard, so my own pick is shorter still.',
          '{recoveries}',
          'You did nothing wrong, and an easy win is the quickest way back.',
        ],
        step: SESSION_STEPS,
        attachments: ['easierTarget'],
      },
      openSession: OPEN_SESSION_ANSWER,
      plan: {
        lead: [
          '[!hasSessions] {planReason} That makes the first session {planTarget}.',
          '[wasLastCalm isPlanLonger] {lastSession} A calm session earns one small step up, so the plan for {when} is {planTarget}.',
          'The plan for {when} is {planTarget}. {planReason}',
        ],
        detail: [
          'I’d go a little easier, with {target}. {suggestionReason}',
          '[!isDoorPractice wasLastCalm] {lastSession}',
        ],
        step: [
          ...VET_STEPS,
          '[suggestionReason] You can choose either when you start.',
          'The step to watch is “{cue}.” If it draws more than a glance, pause there.',
          '[!isDoorPractice] Treat the target as a ceiling, and come back sooner if you see worry.',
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
      whetherToTrain: {
        pattern:
          /(should|can|shall|do) (i|we) (still |even |keep )?(train|practi[cs]|do a session)/,
        lead: [
          '[!canTrain] I’d let {name} rest today. Sessions can wait until you’ve had some advice, and time off loses nothing.',
          '[isDoneToday] {name} has already had today’s session, and one is enough. Tomorrow’s is {target}.',
          '[wasLastDistressed] Only if {name} seems fully back to normal after the hard session {lastDay}. If so, keep to {target}. A rest day is a good choice too.',
          'Yes, as long as {name} is well and the house is calm. Today’s session is {target}, about {sessionLength} in all.',
        ],
      },
      openSession: OPEN_SESSION_ANSWER,
      tomorrow: {
        pattern: /tomorrow|after (this|that|today)/,
        lead: [
          '[!isDoneToday repeatsIfCalm !isPaused] If {name} is calm today, tomorrow is level {targetLevel} again, since each level takes two calm sessions.',
          '[!isDoneToday] Tomorrow depends on today’s session, which is {target}. If {name} stays calm, tomorrow’s plan will be {targetIfCalm}.',
        ],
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
          '[!hasAbsences] {name} finished door practice {levelsFinishedDay}, so {when} brings the first timed absence: {warmUps} and then {target} away, about {sessionLength} in all.',
          '{When}, {name} has {warmUps} and then one absence of {target}, about {sessionLength} in all.',
          '{When}, {name} has a single absence of {target}.',
        ],
        detail: [
          'That’s my easier suggestion, in place of the plan’s {planTarget}. {suggestionReason}',
          '[levelsFinishedDay !hasAbsences] It’s very short on purpose, so it feels just like the last level.',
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
} satisfies GuidanceByTopic;
