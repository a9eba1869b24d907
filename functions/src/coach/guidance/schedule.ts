import { SESSION_STEPS, VET_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

export const SCHEDULE_GUIDANCE = {
  'missed-days': {
    question: 'What if we miss a few days?',
    relatedTopics: ['next-session', 'session-frequency', 'progress-summary'],
    answers: {
      resumeTarget: {
        pattern:
          /same (time|duration|target|level)|carry on|(what|which) (time|target)|drop the/,
        lead: [
          'After {breakLength} off, I’d restart {name} at {target}. An easy first session shows you how much has stuck, without risking a scare.',
          '[hasSessions] After just a few days off, {name} can carry on with {target}. I suggest stepping back only after a week or more.',
        ],
        step: 'Watch the first easy steps closely, and stop there if you see worry.',
        attachments: ['easierTarget'],
      },
      general: {
        lead: [
          '[!hasSessions] Nothing is lost, because {name} hasn’t started yet. Any day is a good day for the first session.',
          'You don’t need to start over. It’s been {breakLength} since {name}’s last session, so expect a little rust and ease back in.',
          'A few missed days won’t undo {name}’s progress, and the last session was only {lastDay}. After a week or more away, I’ll suggest an easier way back in.',
        ],
        detail: [
          '[breakLength] {lastSession}',
          'What matters during a break is that they aren’t left alone longer than they can handle.',
        ],
        step: SESSION_STEPS,
        attachments: ['easierTarget'],
      },
    },
    reason:
      'Time off doesn’t teach {name} anything bad. Only frightening absences do that. Confidence fades a little without practice, which is why the first session back should be an easy one.',
    more: 'Don’t make up for lost days with extra or longer sessions. One easy win gets {name} going again. The Daily reminder in Settings helps the habit stick.',
    fallback:
      'If the first session back is hard for {name}, end it early and log it. The plan will step back, and lost ground usually returns faster than it was first won.',
  },

  'session-frequency': {
    question: 'How often should we train?',
    relatedTopics: ['missed-days', 'next-session', 'exercise'],
    answers: {
      stressfulDay: {
        pattern:
          /firework|storm|thunder|unwell|sick|stressful|vet visit|groomer|vaccin|upset stomach/,
        lead: 'I’d skip it. On a day when {name} is already stressed or off color, even an easy step can go badly, and a rest day costs nothing.',
        step: [
          ...VET_STEPS,
          'Keep them company, and pick up with {target} once they’re back to normal.',
        ],
      },
      shortOfTime: {
        pattern:
          /only (have|got)|(short (on|of)|no) time|short(er)? version|in a (rush|hurry)/,
        lead: 'When time is short, a rest day is better for {name} than a rushed session. The pauses between steps are what keep it calm.',
        step: 'Pick up with {target} when you have about {sessionLength} free.',
      },
      fewerDays: {
        pattern:
          /(twice|(two|three|four|[234]) ?(x|times|days)) (a|per) week|only (manage|train|do)/,
        lead: 'Fewer days can still move {name} forward, only more slowly. About five a week is ideal, but a rhythm you can keep matters more.',
        step: 'Spread the sessions out, so there are no more than two days between them.',
      },
      twiceDaily: {
        pattern:
          /twice|(two|2|three|3|multiple|several|more|extra) (sessions|times)|second session|another|more than on|only one|split|again today/,
        lead: 'One session a day is right for {name}. Even calm practice takes effort, and a second round tends to start with a more watchful dog.',
        detail: '[isImproving] One a day is working. {trend}',
        step: 'Put the spare time into a sniffy walk or a nap, and save the next session for a new day.',
      },
      timeOfDay: {
        pattern:
          /what time|time of day|same time|best time|morning|evening|night|vary|shift|same hour|(before|after) work|time we train/,
        question: 'What time of day should we train?',
        lead: 'Start with the time when {name} is naturally sleepiest, often after a walk and a meal. Once that goes well, vary it, because dogs treat a morning exit and an evening one as different things.',
        detail: [
          '[hardTimeOfDay] {pattern}',
          '[hardSessionCount !hardTimeOfDay] So far the log shows no time of day that is clearly harder.',
        ],
        step: 'Each week, include one session at the hour you’ll really need to leave.',
      },
      restDay: {
        pattern: /off\b|rest|skip|break|streak|busy/,
        lead: 'Rest days are good for {name}, and for you. Take about two a week. They don’t set the plan back, and one or two in a row keep your streak.',
        detail: [
          '[wasLastDistressed] After the hard session {lastDay}, a day off is just what I’d choose.',
          'You’ve put in {streak} on this run, so you’ve earned one.',
        ],
        step: [...VET_STEPS, 'Pick up with {target} when you’re both ready.'],
      },
      general: {
        lead: 'Aim for one session a day with {name}, about five days a week. The two days off are part of the training, and they won’t break your streak.',
        detail: 'You’re on a run of {streak}.',
        step: 'Choose this week’s rest days now, ideally your busiest ones.',
      },
    },
    reason:
      'Learning settles during rest, and stress takes time to wear off. Short, regular practice gives {name} a fresh start each time, and it’s a pace you can keep up for months.',
    more: 'Skip the session when {name} is unwell, has had a fright, or has had a big day such as a vet visit. The same goes for days when you’re rushed.',
    fallback:
      'If five days is too many, three calm sessions a week will still move {name} forward, only more slowly. Tie them to something you already do, like your lunch break.',
  },
} satisfies GuidanceByTopic;
