import { SESSION_STEPS, TREND_VERDICTS, VET_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

const DIP_DETAILS = [
  '[!needsVet] Dips are part of this training. {recoveries}',
  '[!needsVet !recoveries] Nearly every dog has dips, and what they’ve learned comes back faster the second time.',
];

export const PACE_GUIDANCE = {
  regression: {
    question: 'Are we going backwards?',
    relatedTopics: ['pattern', 'next-session', 'reading-signs'],
    guideId: 'setbacks',
    answers: {
      recoveryTime: {
        pattern: /how (long|quickly|fast) did/,
        lead: '{recoveries}',
        detail: 'That’s worth remembering on the next hard day.',
        step: SESSION_STEPS,
        attachments: ['chart'],
      },
      onset: {
        pattern: /when did/,
        lead: 'The hard sessions began {signsOnsetDay}. {name}’s best was {best}, set {bestDay}.',
        detail: '{hardNotes}',
        step: 'Think back to the day or two before: a long absence, a fright, a limp or a change at home. Share anything you find with your vet.',
        attachments: ['chart'],
      },
      sustained: {
        verdict: TREND_VERDICTS,
        lead: [
          '[needsVet] {name} managed {best} {bestDay}, but has shown signs in {latestSignShare}. That’s more than an ordinary dip, and it isn’t something you did wrong.',
          '[needsVet] {name} has shown signs in {latestSignShare}. That’s more than an ordinary dip, and it isn’t something you did wrong.',
        ],
        detail: [
          '[isSenior] In an older dog, a change like this often has a medical cause, such as pain or fading senses.',
          '[!isSenior] Pain, illness, a fright or a change at home can all do this.',
        ],
        step: VET_STEPS,
        attachments: ['chart'],
      },
      askedDay: {
        verdict: TREND_VERDICTS,
        lead: [
          '[askedDay wasSessionHard] {session} {laterSessions}',
          '[askedDay wasSessionHard !hasConsecutiveSigns] {session} That’s one session, and {name} has been calm in {calmShare}.',
        ],
        detail: DIP_DETAILS,
        step: SESSION_STEPS,
        attachments: ['chart', 'askedSession'],
      },
      unloggedToday: {
        pattern: /today|tonight|this (morning|afternoon|evening)/,
        lead: [
          '[openTarget] Today’s session has no result yet, but one hard day doesn’t undo what {name} has learned.',
          '[!isDoneToday hasSessions] I don’t see today’s result yet, but one hard day doesn’t undo what {name} has learned.',
        ],
        detail: DIP_DETAILS,
        step: [
          '[openTarget] Log it on Today just as it happened, so the plan steps back.',
          'If it was a session, log it as it happened so the plan steps back. Then take the rest of the day off.',
        ],
        attachments: ['chart'],
      },
      calmDay: {
        pattern:
          /(barked|howled|cried|whined|panicked|struggled|was upset) (on|yesterday|last)/,
        verdict: TREND_VERDICTS,
        lead: '[askedDay !wasSessionHard] That day is logged as calm: {session} One wobble wouldn’t be a slide in any case.',
        detail: '{trend}',
        step: 'If it happened during the session, edit it under History in Progress, so the plan knows.',
        attachments: ['askedSession'],
      },
      normalDips: {
        pattern: /normal|part of|do dogs|common|recover|erase/,
        lead: 'Setbacks are a normal part of this, and they don’t erase what {name} has learned. The way back is a few sessions that feel too easy.',
        detail: ['{recoveries}', '{trend}'],
        step: SESSION_STEPS,
        attachments: ['chart'],
      },
      reportedDrop: {
        pattern: /now|suddenly|any ?more|no longer|again|is back|used to/,
        lead: '[wasLastCalm !isDeclining] That’s discouraging, and it isn’t in the log yet: {lastSession} A sudden drop usually follows a fright, a long real absence or pain.',
        detail: '{recoveries}',
        step: 'Next session, come back at the first sign and log it, so the plan can step back. See your vet if it lasts.',
        attachments: ['chart'],
      },
      general: {
        verdict: TREND_VERDICTS,
        lead: [
          '[!hasSessions] I have no sessions for {name} to compare yet. When a dog loses time they used to manage, look for a fright, a change at home or pain, and see your vet if it was sudden.',
          '[isDeclining] {trend} That usually means the steps got ahead of them, or something changed at home.',
          '[hasFrequentSigns] {name} has shown signs in {latestSignShare}, so the current step is a little too hard.',
          '[hasConsecutiveSigns] {name} has shown signs in two sessions in a row, so that step was a little too hard.',
          '[hasOneSession] One session can’t show a direction. {lastSession}',
          '[!wasLastCalm] {lastSession} That’s one session, and {name} has been calm in {calmShare}.',
          '[isImproving] The log still points upward. {trend}',
          'The log doesn’t show a slide. {lastSession}',
        ],
        detail: [
          '[isImproving asksIfDeclining] If you’re seeing more worry than the log shows, check with your vet.',
          ...DIP_DETAILS,
        ],
        step: SESSION_STEPS,
        attachments: ['chart'],
      },
    },
    reason: [
      'What {name} can handle shifts from day to day, and your notes hint at why. {hardNotes} Things like that use up a dog’s reserves.',
      'What {name} can handle shifts with sleep, noise, health and routine. The usual causes of a dip are a real absence that ran too long, a change at home, or pain. Think back over the days before it began.',
    ],
    more: 'After a dip, resist testing whether {name} can still do the old time. A few sessions that feel too easy rebuild trust fastest, and a rest day lets the stress wear off.',
    fallback:
      'If {name} is still struggling at easier steps after a week, or is distressed three sessions in a row, see your vet. Settings has a summary you can bring along.',
  },

  plateau: {
    question: 'What if we’re stuck at the same time?',
    relatedTopics: ['pattern', 'professional-help', 'must-leave'],
    guideId: 'plateau',
    answers: {
      mistakes: {
        pattern:
          /doing (something |it |this |anything )?(wrong|right)|push(ed|ing)? (\w+ )?too/,
        lead: 'You’re probably doing nothing wrong, but three things are worth checking: whether {name} is ever left longer than they can handle, whether you come back at the very first sign, and whether the steps are small enough.',
        detail: [
          '[hasFrequentSigns] With signs in {latestSignShare}, I’d start with smaller steps.',
          '[isImproving] The log says you’re doing it right. {trend}',
        ],
        step: SESSION_STEPS,
      },
      general: {
        verdict: TREND_VERDICTS,
        lead: [
          '[needsVet] This looks like more than a plateau. {name} has shown signs in {latestSignShare}.',
          '{plateau} That’s a real plateau, and it usually means the step sits right at the edge of what they can handle.',
          '[hasFrequentSigns] {name} has shown signs in {latestSignShare}, so the plan can’t move up. The step is sitting just past what they can handle.',
          '[isImproving] It can feel that way when the steps are so small, but the log is moving. {trend}',
          '[isDeclining] It’s more of a dip than a plateau. {trend}',
          '{trend} Flat stretches are common, and pushing harder rarely ends them.',
          'It’s too early to call it a plateau for {name}. The first stretch is the slowest, and I’d want two weeks without movement before changing anything.',
        ],
        detail: [
          '{pattern}',
          '[isImproving] At this pace, {nextMilestone} is roughly {milestoneForecast} away.',
          '[isFlat] {hardNotes}',
          '[!isFlat !isDeclining] If you do stall, two rest days and a few easier sessions usually get things moving.',
        ],
        step: [
          ...VET_STEPS,
          '[isFlat isDoorPractice] Split the hard step in half, such as touching the keys without lifting them, and rest longer in between.',
          '[isFlat !isDoorPractice suggestionReason] Take two days off, then choose my easier {target} and build from fully calm sessions.',
          '[isFlat !isDoorPractice] Take two days off, then come back well before the usual trouble point for three sessions.',
          ...SESSION_STEPS,
        ],
        attachments: ['chart'],
      },
    },
    reason: [
      '[hasFrequentSigns] {name} has shown signs in {latestSignShare}, so each one has been practice at being a little worried. Confidence grows only from sessions that feel easy from start to finish.',
      'Dogs usually stall for one of three reasons: sessions end with a little worry, real absences undo the practice, or something hurts. Rewatch a session you logged as calm, and check that {name} really was loose and settled.',
    ],
    more: 'Change one thing at a time for {name}: the time of day, the room, who leaves, or a sniffy walk first. Give each change three sessions, and note it in the log.',
    fallback:
      'If {name} hasn’t moved after a month of easy, regular sessions, bring in your vet. Hidden pain is common, and some dogs need medical help with anxiety before training can take hold.',
  },

  'go-faster': {
    question: 'Can we go faster?',
    relatedTopics: ['forecast', 'sitters-and-daycare', 'reading-signs'],
    guideId: 'method',
    answers: {
      safeWays: {
        pattern: /how (do|can|could)|any way|a way|shortcut|what (can|would)/,
        lead: '[canTrain] The safe ways to speed up are outside the session. Train five days a week, make sure {name} is never left longer than they can handle, and ask your vet whether anything medical is in the way.',
        detail:
          'Avoiding setbacks saves the most time, and you’ve had {hardSessionCount} lately.',
        step: SESSION_STEPS,
        fallback:
          'Then {name} simply needs the time, and bigger steps would only add setbacks. Arrange cover for any deadline, and ask your vet whether medical help could make the learning easier.',
      },
      overtime: {
        pattern: /asleep|sleeping|past the timer|stay out|timer (ends|goes)/,
        lead: '[!isDoorPractice !needsVet] Come back on time, even if {name} is asleep. Waking up alone well past anything they’ve practiced is how a good session turns into a setback.',
        detail: '[isImproving] The small steps are adding up. {trend}',
        step: 'Log it as calm, and the next one will be longer.',
      },
      general: {
        lead: [
          '[needsVet] This isn’t the moment to speed up. {name} has shown signs in {latestSignShare}.',
          '[isDoorPractice] I wouldn’t skip ahead. If {name} is tense before the door closes, every absence starts badly. You’re on level {level} of 6, and a level takes at most two calm sessions.',
          '[isAskedWithinTarget !isAskedEstimated] {Asked} is already within {name}’s next step, which is {target}. I wouldn’t go past that.',
          '[!isAskedEstimated] I wouldn’t jump to {asked}. {name} is comfortable for about {comfortableTime}, and one scare can cost more days than the jump would save.',
          '[isAlwaysCalm] {name} has been calm in {calmShare}, so I see the temptation. Looking easy is the point, though, and one scare can cost more days than a jump would save.',
          'I’d keep to small steps with {name}. A session that looks too easy is doing its job, and one scare can cost more days than a jump would save.',
        ],
        detail: [
          '[!needsVet] The limit may be closer than it looks. {lastHardSession}',
          'The steps grow as the time does, and {nextMilestone} is roughly {milestoneForecast} away.',
        ],
        step: [
          ...VET_STEPS,
          '[wasLastCalm suggestionReason !hardSessionCount !breakLength !isPuppy] If the warm-ups have looked effortless, choose the plan’s {planTarget} over my {target}, and stop there.',
          ...SESSION_STEPS,
        ],
      },
    },
    reason:
      'Fear is learned much faster than calm. If {name} panics once, leaving becomes unpredictable again, and they start watching for it. Small steps also compound, so they get you further than they seem to.',
    more: 'Each calm step adds a share of the last, so {name}’s gains get bigger without any jumps. What slows most dogs down is setbacks, above all from real absences that run too long.',
    fallback:
      'If you already went longer and {name} was calm, no harm done. If it went badly, log it, take a day off and restart easier. For a deadline, arrange cover and let the training take its time.',
  },
} satisfies GuidanceByTopic;
