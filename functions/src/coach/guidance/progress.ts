import { SESSION_STEPS, TREND_VERDICTS } from './commonText';
import type { GuidanceByTopic } from './types';

export const PROGRESS_GUIDANCE = {
  'progress-summary': {
    question: 'How are we doing overall?',
    relatedTopics: ['forecast', 'pattern', 'next-session'],
    answers: {
      vetSummary: {
        pattern: /vet\b|vets\b|trainer|behaviou?rist/,
        lead: [
          'You could say this. {trend} Overall, {name} has been calm in {calmShare}.',
          'You could say that {name} has been calm in {calmShare}.',
          'You could say that {name} has shown signs in {latestSignShare}.',
        ],
        detail: ['{recurringSign}', '{lastHardSession}'],
        step: 'Settings has a fuller summary for the vet, ready to share.',
      },
      consecutiveCalm: {
        pattern: /(calm|good) .{0,12}in a row/,
        lead: [
          '{name} has had {consecutiveCalmSessions} in a row.',
          '[wasLastCalm] One so far. {lastSession}',
          '[!wasLastCalm] The count starts again with the next one. {lastSession}',
        ],
        detail: '[wasLastCalm] The last one with any signs was {lastHardDay}.',
        step: SESSION_STEPS,
      },
      streak: {
        pattern: /streak|in a row/,
        lead: 'You and {name} are on a run of {streak}. A rest day or two won’t break it.',
        step: SESSION_STEPS,
      },
      counts: {
        pattern:
          /how many (sessions|times|days|were|have|bad|hard|calm|good)|streak|percent|success rate/,
        lead: [
          '[hasOneSession] One so far. {lastSession}',
          'You’ve logged {sessionCount} with {name}, starting {firstDay}: {outcomeCounts}.',
        ],
        detail:
          'Your current run is {streak}, and a rest day or two won’t break it.',
        step: SESSION_STEPS,
      },
      sinceStart: {
        pattern:
          /since (we|i|the) (start|beg)|when we (start|beg)|how far|day one/,
        verdict: TREND_VERDICTS,
        lead: '[isImproving] You started {firstDay} at {firstTarget}. After {sessionCount}, {name}’s best is {best}.',
        detail: ['{recoveries}', 'That’s enough time to {reachedActivity}.'],
        step: SESSION_STEPS,
        attachments: ['chart'],
      },
      comparedWithOthers: {
        pattern:
          /normal|typical|average|other dogs|behind|should (we|s?he) be|slow/,
        lead: '[isImproving] There’s no normal speed, so the direction is what I’d judge by, and yours is good. {trend}',
        detail: '{recoveries}',
        step: SESSION_STEPS,
        attachments: ['chart'],
      },
      comparedWithRange: {
        verdict: '[isNewBest asksIfImproving !breakLength] Yes.',
        lead: [
          '[isPastRange] {Range}, {name} was calm in {rangeCalmShare}, with a best of {rangeBest}.',
          '[isPastRange] {Range}, {name} was calm in {rangeCalmShare}, ending at {rangeLastTarget}.',
        ],
        detail: [
          '[isImproving] The best is now {best}, set {bestDay}.',
          'Now compare the past seven days. {week}',
          '{lastSession}',
        ],
        step: SESSION_STEPS,
        attachments: ['chart'],
      },
      week: {
        pattern: /(this|the|past|our) week|weekly/,
        lead: '{week}',
        detail: [
          '[isNewBest] The latest session was a new best.',
          '[!wasLastCalm] {lastSession}',
        ],
        step: SESSION_STEPS,
        attachments: ['chart'],
      },
      maintenance: {
        lead: [
          '[canTrain isGoalReached wasLastCalm !breakLength] You’ve reached your goal of {goal}. {name}’s best is now {best}, after {sessionCount}.',
          '[canTrain isFlat !plateau !nextMilestone wasLastCalm !breakLength] {name} has reached {best}, which is as long as any dog should be left.',
        ],
        detail: 'You started at {firstTarget}.',
        step: 'A few absences a week will keep it familiar.',
        attachments: ['chart'],
      },
      overall: {
        verdict: TREND_VERDICTS,
        lead: [
          '[!hasSessions] There’s nothing in {name}’s log yet. After three sessions I can show you which way things are heading.',
          '[needsVet] {name} is having a hard time, with signs in {latestSignShare}. That’s more than an ordinary dip.',
          '{name} has been calm in {calmShare}, but the last one was {breakLength} ago, so the picture is out of date.',
          '{name}’s last session was {breakLength} ago, so the picture is out of date.',
          '[hasOneSession] There’s one session in the log so far. {lastSession} A few more will show a trend.',
          '{plateau} Overall, {name} has been calm in {calmShare}.',
          '[isDeclining hasFrequentSigns] {trend} There were signs in {latestSignShare}, so the steps have been too hard lately.',
          '[hasFrequentSigns] Progress has stalled, because {name} has shown signs in {latestSignShare}. The current step is a little too hard.',
          '{trend} Overall, {name} has been calm in {calmShare}.',
          '{name} has been calm in {calmShare} so far. A few more will show a trend.',
          '{name} has shown signs in {latestSignShare}, so we’re still finding a starting point that feels easy.',
        ],
        detail: [
          '[needsVet] {name} managed {best} {bestDay}, so something may have changed, and pain or illness is the first thing to rule out.',
          '[isDeclining !needsVet] If easier sessions don’t turn it around this week, check with your vet.',
          '[isNewBest] The latest was a new best, enough time to {reachedActivity}.',
          '[calmShare !hasConsecutiveSigns !hasFrequentSigns !wasLastCalm !needsVet] {lastSession} One hard day doesn’t erase the rest.',
          '[isImproving !isDoorPractice] You’re still rebuilding toward the best of {best} after the setback {setbackDay}.',
          '[levelsFinishedDay !hasAbsences] That’s a real milestone, and timed absences come next.',
          '[isImproving isDoorPractice isNewRescue] That’s real progress for a dog who came home {timeSinceAdoption} ago.',
          '[!needsVet] {recoveries}',
        ],
        step: SESSION_STEPS,
        attachments: ['chart'],
      },
    },
    reason:
      'I compare how {name} did at the start and end of the past month, and I don’t let one bad day decide it. Calm time counts only up to the first sign of worry, because that’s the part that teaches being alone is safe.',
    more: [
      '[hasFrequentSigns canTrain] Give {name} two rest days, then aim for a week of sessions that feel too easy. Take my suggestion whenever there is one, come back at the very first sign, and avoid real absences in between.',
      'Take just the past seven days. {week}',
      '[!needsVet] {recoveries} Expect a line that wobbles on its way up.',
      'Minutes aren’t the only measure. Watch whether {name} lies down sooner, follows you to the door less, or greets you more calmly. Those often change first, so put them in your notes.',
    ],
    fallback:
      'If {name} goes two weeks without moving forward, we make the sessions easier and check for real absences in between. If things slide for several sessions in a row, see your vet.',
  },

  'best-duration': {
    question: 'What’s our longest calm time?',
    relatedTopics: ['forecast', 'progress-summary', 'next-session'],
    answers: {
      milestone: {
        pattern: /milestone/,
        lead: '{name}’s next milestone is {nextMilestone}, enough time to {nextActivity}.',
        detail:
          'From the current best of {best}, that’s roughly {milestoneForecast} away.',
        step: SESSION_STEPS,
      },
      threshold: {
        pattern: /ever|past|yet|reached|hit|as far/,
        lead: [
          '[isAskedWithinBest] Yes. {name}’s longest calm absence is {best}, set {bestDay}.',
          '[asked] Not yet. {name}’s longest calm absence is {best}, set {bestDay}.',
        ],
        detail: 'At the recent pace, {asked} is roughly {askedForecast} away.',
        step: SESSION_STEPS,
        attachments: ['bestSession'],
      },
      newRecord: {
        pattern: /new (record|best|pb)|beat|was (that|today|yesterday|it) /,
        lead: [
          '[isNewBest] Yes. {name}’s {best} {bestDay} is the longest calm absence so far.',
          '[!isNewBest] Not this time. {name}’s best is still {best}, set {bestDay}.',
        ],
        detail:
          'The next milestone is {nextMilestone}, enough to {nextActivity}.',
        step: SESSION_STEPS,
        attachments: ['bestSession'],
      },
      record: {
        lead: [
          '{name}’s longest calm absence is {best}, set {bestDay}.',
          '[isDoorPractice !hasAbsences] {name} doesn’t have a timed record yet, because door practice comes first. You’re on level {level} of 6, and timed absences start after that.',
          '[!hasAbsences] {name} finished door practice {levelsFinishedDay}, so the first calm absence will set the record.',
          '{name} hasn’t logged a calm absence yet, so the first one will set the record.',
        ],
        detail: [
          '[setbackDay] There was a setback {setbackDay}, so don’t count on that time for now.',
          '[best !wasLastCalm] There were signs {lastDay}, so don’t count on that time for now.',
          'That’s enough time to {reachedActivity}. The next milestone is {nextMilestone}, enough to {nextActivity}.',
          '[best] You started from {baseline}, and the first milestone is {nextMilestone}.',
        ],
        step: SESSION_STEPS,
        attachments: ['bestSession'],
      },
    },
    reason:
      'I count only absences you logged as calm. A longer one with signs doesn’t count, because {name} was putting up with it, and we’re after real comfort.',
    more: 'A best time is what {name} can do on a good day. Before you rely on it for a real errand, see it go calmly a few times, at different times of day.',
    fallback:
      'It’s fine if {name} doesn’t match a best time every day. Dogs vary a lot from one day to the next. Come back at the first sign, log it, and the plan will adjust.',
  },
} satisfies GuidanceByTopic;
