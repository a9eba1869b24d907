import { OPEN_SESSION_STEPS, VET_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

export const HISTORY_GUIDANCE = {
  'last-session': {
    question: 'How did the last session go?',
    relatedTopics: ['next-session', 'pattern', 'progress-summary'],
    isRepeatable: true,
    answers: {
      range: {
        lead: [
          '{Range}, {name} was calm in {rangeCalmShare}, with a best of {rangeBest}.',
          '{Range}, {name} was calm in {rangeCalmShare}, ending at {rangeLastTarget}.',
          'There was one session {range}. {rangeOnlySession}',
          '{Range}, {name} had {rangeSessionCount}, with signs each time.',
          '{name} has no sessions logged {range}.',
        ],
        detail: [
          '[!rangeOnlySession] One stood out. {rangeHardSession}',
          '[isPastRange] For comparison, {lastSession}',
        ],
      },
      session: {
        lead: ['{session} Your note says {sessionNote}', '{session}'],
        detail: [
          '[wasSessionHard] {sessionEffect} {laterSessions}',
          '[isSessionBest] It’s the longest calm absence so far. {sessionEffect}',
          '{sessionEffect}',
        ],
        step: [
          '[needsVet !laterSessions] Please book a vet check before you ask for more time alone.',
          ...OPEN_SESSION_STEPS,
          '[canTrain !laterSessions suggestionReason] I’d go a little gentler, with {target} {when}.',
          '[canTrain !laterSessions sessionEffect] That’s your session for {when}.',
        ],
        attachments: ['askedSession'],
        reason: [
          '[wasSessionHard sessionNote] Your note is the best clue. Anything unsettling before or during a session leaves {name} with less in reserve, so an ordinary step can be too much that day. Next time, wait for a quiet half hour before you start.',
          '[wasSessionHard needsVet] The log can’t show the cause, but {name} has had signs in {latestSignShare}. A run like that can come from pain, illness or a fright, which is why I’d start with your vet.',
          '[wasSessionHard] The log doesn’t show a cause, since that session has no note. Usually the step was a little too big, or {name} was tired, hungry or unsettled by a noise. Add a line about the day next time and we can compare.',
          '[session] {SessionTarget} was within what {name} could handle that day, so worry never took hold. Each session like that makes the next one a little easier.',
        ],
      },
      missing: {
        lead: [
          '[hasSessionId] That session has no result logged, so it hasn’t changed {name}’s plan.',
          '[asksAboutToday] I can see that {name} had a session at {openTarget} today, but not yet how it went.',
          '[!askedDay] I can see that {name} had a first session at {openTarget} today, but not yet how it went.',
          '[asksAboutToday] {name} has no result logged yet today.',
          '{name} has no session logged {askedDay}.',
          '{name} hasn’t had a session yet.',
        ],
        detail: 'Before that, {earlierSession}',
        step: [
          ...OPEN_SESSION_STEPS,
          '[!hasSessions] Start with {target} {when}, and log what you see.',
          '[canTrain asksAboutToday] Next up is {target}.',
        ],
      },
    },
    reason:
      'I can see only the sessions that are logged for {name}. If something looks wrong, open it in Progress, under History, and edit it.',
    more: [
      'In the session before that, {earlierSession}',
      '{laterSessions}',
      'The most useful things to log for {name} are when the first sign came and what was different that day. I use the first to set the pace.',
    ],
    fallback:
      'If the next one is hard for {name}, come back right away and log it as it was. Mild signs repeat the step, and distress moves the plan back to something easier.',
  },

  pattern: {
    question: 'Is there a pattern in the bad days?',
    relatedTopics: ['reading-signs', 'background-noise', 'next-session'],
    answers: {
      noEvidence: {
        lead: [
          '[!hasSessions] There’s nothing in {name}’s log to compare yet. Patterns usually take a few weeks of sessions to show.',
          '[!hardSessionCount] There are no bad days to compare: every recent result in {name}’s log is calm.',
        ],
        step: 'Vary the time of day and add a short note to each session, so we have something to go on later.',
      },
      firstSignTimes: {
        pattern:
          /same (minute|point|mark)|how (soon|far|long) in|when (do|does) .{0,20}(start|begin)|at what point|first signs?/,
        lead: 'In {name}’s latest harder sessions, oldest first, the signs began at {firstSignTimes}.',
        step: 'If the times bunch together, check what happens then, such as your car starting or the elevator arriving.',
      },
      signs: {
        pattern:
          /signs?\b|behavio|symptom|how (often|many times)|most (often|common)|(usually|mostly) do|do(es)? most|showing up|more (frequent|than)/,
        question: '[recurringSign] Which sign do I log most often?',
        lead: [
          '{askedSign}',
          '{recurringSign}',
          'No sign has come up often enough to call it {name}’s usual one. {lastHardSession}',
        ],
        step: 'Watch for what comes just before the {mainSign}, such as lip licking or going stiff, and make that your cue to stop.',
      },
      notes: {
        pattern: /notes?\b|wrote|written/,
        lead: [
          'Here’s what you wrote on {name}’s harder days. {hardNotes}',
          'None of {name}’s harder days has a note. {notes}',
          'You haven’t added notes to {name}’s recent sessions.',
        ],
        step: 'Keep noting noises, exercise and who left. Those are the causes that the numbers can’t show.',
      },
      found: {
        lead: 'One thing stands out. {pattern}',
        detail: ['{hardNotes}', '{recurringSign}'],
        step: [
          ...VET_STEPS,
          'Train at another time for a week, then bring {hardTimeOfDay} sessions back with easier steps.',
          '[hasBreakPattern] Take rest days one at a time, and go gently on the first day back.',
          '[hasWeekdayPattern] Think about what’s different on that day, or simply make it your rest day.',
        ],
      },
      timing: {
        pattern:
          /morning|evening|afternoon|night|time of day|weekend|(which|certain|what) days?|days? of the week|\w{3,6}days\b|(mon|tues|wednes|thurs|fri|satur|sun)day|particular days|certain time|later|early/,
        lead: 'The log doesn’t show that the day or time matters for {name}. With {hardSessionCount} to go on, any difference could be chance.',
        detail: [
          '[needsVet] What does stand out is how recent they are: signs in {latestSignShare}.',
          '{hardNotes}',
        ],
        step: [
          ...VET_STEPS,
          'Keep varying when you train, and ask me again in a couple of weeks.',
        ],
      },
      none: {
        lead: [
          '[needsVet] What stands out is how recent the bad days are. {name} showed signs in {latestSignShare}, which points to a change in health or at home.',
          'Nothing reliable so far. {name} has had {hardSessionCount} lately, with no clear link to time of day, weekday or days off.',
        ],
        detail: [
          'Your notes may hold a clue, though. {hardNotes}',
          '{recurringSign}',
          '{lastHardSession}',
        ],
        step: [
          ...VET_STEPS,
          '[noiseNote] Try a quieter time, with a fan or radio to soften outside sounds.',
          'After a hard session, note any noise, visitors or missed walk, so we can compare.',
        ],
        attachments: ['chart'],
      },
    },
    reason:
      'A few bad days can line up by pure chance, and I don’t want you rearranging {name}’s life around a coincidence. I name a pattern only when there are enough sessions on both sides and the gap is clear.',
    more: 'Stress adds up. A poor night, a visitor and a noisy street may each be fine for {name} alone, and too much together. On a day like that, rest or keep the session short.',
    fallback:
      'Some bad days never get an explanation, and {name} can improve without one. Keep the steps small. If hard days start to outnumber calm ones, ask your vet to check for pain.',
  },
} satisfies GuidanceByTopic;
