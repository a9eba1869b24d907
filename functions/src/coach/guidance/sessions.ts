import { SESSION_STEPS, VET_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

export const SESSION_GUIDANCE = {
  'distress-during-session': {
    question: 'What if my dog gets upset mid-session?',
    relatedTopics: ['reading-signs', 'greetings-and-goodbyes', 'next-session'],
    guideId: 'readingSigns',
    answers: {
      rewarding: {
        pattern:
          /reward|reinforc|teach|brings me back|wait (for|until|till)|still (bark|cry|whin)|giving in/,
        question: 'Does going back in reward the barking?',
        lead: 'Going back won’t teach {name} to make a fuss. The noise comes from fear, and waiting for silence only lets the fear grow. Once the fear is gone, there’s nothing to make noise about.',
        step: 'Walk in calmly as soon as it starts, and aim to be back before that point next time.',
      },
      immediate: {
        pattern:
          /(the second|the moment|as soon as) (i|we|the door)|immediately when/,
        lead: 'Worry that starts the moment the door closes means even the shortest absence is too much for {name} today. Go straight back in, calmly.',
        detail:
          '[!isDoorPractice] After two distressed sessions in a row, the plan switches to door practice, which works on exactly that moment.',
        step: 'Log it as distressed, with the time of the first sign.',
      },
      retry: {
        pattern: /try again|another go|redo|end on a/,
        lead: 'I wouldn’t try again the same day. Stress takes hours to wear off, so {name} would start the second attempt already on edge. You don’t need to end on a success.',
        step: 'Log it, do something relaxing together, and let the plan make the next one easier.',
      },
      earlyReturn: {
        pattern: /(if|can) i come back (early|sooner)|mess up the plan/,
        lead: 'Coming back early is always fine. If {name} was calm, the plan simply offers the same step again, and if there were signs, it repeats or eases off.',
        step: 'Log it just as it happened.',
      },
      afterward: {
        pattern:
          /(whole|entire) (time|session)|came back|went back|ended|(i|we) stopped|had to|afterward/,
        lead: 'Ending a session early is the right call when {name} is upset. Be warm and low-key, let them settle, and don’t try again today.',
        detail: [
          '[!needsVet] {recoveries}',
          '[!needsVet] One hard session won’t undo your work.',
        ],
        step: 'Log it as it happened, with the time of the first sign, and the plan will ease off.',
      },
      general: {
        lead: [
          '[isDoorPractice] Stop the step, put everything down and sit somewhere ordinary until {name} relaxes. If it was only a flicker, try a smaller version. If the worry builds, finish for the day.',
          'Go back in right away, calmly, without waiting for the timer or for quiet. Staying out only gives {name} more practice at being afraid.',
        ],
        detail: 'For {name}, the thing to watch for is {mainSign}.',
        step: 'If they can’t settle, tap “Dog distressed” and log it. The next session will be easier.',
      },
    },
    detail: ['The sign to watch for with {name} is {mainSign}.'],
    reason:
      'The training works only while {name} feels safe. Past that point, each extra second teaches that being alone really is frightening. Stopping early protects what you’ve built.',
    more: 'Once you’re back, be ordinary: a quiet hello, then sit down. It’s fine to comfort {name}. If it takes more than a few minutes for them to settle, make tomorrow a rest day.',
    fallback:
      'If {name} is upset by even the easiest step for several sessions, stop and call your vet. Some dogs are too anxious to learn until they get medical help.',
  },

  'warm-ups-and-rests': {
    question: 'What are the warm-ups for?',
    relatedTopics: ['next-session', 'greetings-and-goodbyes', 'reading-signs'],
    answers: {
      escalating: {
        pattern: /more (anxious|worked|wound|stress|agitat)|worse|wind|wound/,
        lead: 'If {name} gets more watchful with each repetition, the rests are too short or there are too many repetitions for that day. Some dogs do better with fewer.',
        step: 'Double the rests next time. If the tension still builds, finish early and log mild signs.',
      },
      skipping: {
        pattern:
          /skip|leave out|have to|need to do|necessary|matter|really need|straight to|fewer/,
        lead: 'I’d keep them. The easy repetitions show you how {name} is feeling before the hardest step, and they make most departures uneventful.',
        detail:
          'You have {warmUps} {when}, and they drop away as the target grows.',
        step: 'If you’re short of time, take a rest day instead of rushing.',
      },
      restActivities: {
        pattern: /play|treats?\b|talk|pet\b|cuddle/,
        lead: 'Keep the rests dull. A quiet word is fine, but play or treats wind {name} up just before you leave again.',
        step: 'Tidy or read between steps, and save the fun for after the session.',
      },
      rests: {
        pattern:
          /between|rests?\b|breaks?\b|wait|gaps?\b|pauses?\b|before i go out again|to the next/,
        question: 'What should I do between the reps?',
        lead: [
          'Rest about {rest} between steps, or longer if {name} hasn’t settled. Do something dull, like tidying or reading, and skip play and treats.',
          '{name}’s next session is a single absence, so it has no rests. When there are several steps, wait until they’ve settled and do something dull in between.',
        ],
        step: 'Go again only when they’ve stopped watching you.',
      },
      general: {
        lead: [
          '[isDoorPractice] In door practice, the earlier steps are {name}’s warm-up. You do each one {repetitions}, easiest first, so they’re already bored when the newest step comes.',
          'Warm-ups are very short exits that show {name} most departures are nothing. Their lengths vary so the long one can’t be predicted.',
        ],
        detail: '{When} you have {warmUps} before the {target} absence.',
        step: 'If an easy step brings worry, stop there for the day and log it.',
      },
    },
    detail: ['Any {mainSign} between steps means they aren’t ready yet.'],
    reason:
      'Dogs spot patterns quickly. If every exit were longer than the last, {name} would learn to brace for the next. Mixed lengths and real rests keep tension from building.',
    more: 'The rest timer is only a guide, and {name} is the real clock. A sigh, lying down or losing interest in you all mean it’s fine to go on.',
    fallback:
      'If {name} can’t settle between steps even with long rests, end the session and try a sleepier time of day tomorrow.',
  },

  'departure-cues': {
    question: 'What if keys and shoes set my dog off?',
    relatedTopics: ['next-session', 'reading-signs', 'greetings-and-goodbyes'],
    guideId: 'departureCues',
    answers: {
      currentLevel: {
        pattern:
          /(what|which) (level|one) (are|is|r)\b|(levels?|many) (are )?(left|more|to go)|(done|finish|complet|still|keep)\w* .{0,20}(door|levels|keys)|(door|levels).{0,16} (done|finished|over)\b|next level/,
        lead: [
          '{name} finished the last level of door practice {levelsFinishedDay}, so timed absences have taken over. Keys and shoes stay in as part of leaving, and need no separate practice.',
          '{name} is on level {level} of 6, so timed absences are about {remainingDoorSessions} away.',
        ],
        step: SESSION_STEPS,
      },
      levels: {
        pattern:
          /levels|(whats|what is) level|what is door practice|whats door practice|(whats|what is|comes) (after|next)/,
        question: '[isDoorPractice] What are the levels of door practice?',
        lead: 'The six levels are keys, shoes, touching the handle, opening the door, stepping out, and closing the door behind you. Two calm sessions move {name} up, and one calm session at the last level starts timed absences.',
        detail: 'You finished them {levelsFinishedDay}.',
        step: [
          'You’re on level {targetLevel} {when}: “{cue}.”',
          ...SESSION_STEPS,
        ],
      },
      relapse: {
        pattern: /was (fine|ok)|again|is back/,
        lead: 'That happens. What {name} can handle shifts from day to day, and it doesn’t mean the earlier practice is lost.',
        step: 'Stop for today and log what you saw, so the plan can repeat or lower the level.',
      },
      repetitions: {
        pattern: /all day|how (many|often)|throughout|random/,
        lead: 'Keep it to the one daily session. Jingling keys all day can leave {name} on alert all day, which is the opposite of what we want.',
        detail:
          '[isDoorPractice] {When}, that means each step {repetitions}, with about {rest} of rest in between.',
        step: 'Repeat a cue only after they’ve fully relaxed from the last.',
      },
      standingUp: {
        pattern: /(stand|stood|get|got)\w* (up|off|out of)|walk\w* (to|toward)/,
        lead: 'For {name}, your getting up has become the first hint that you might leave, so start there. Shift in your seat or half rise, then sit back down. Once that gets only a glance, stand fully, and later take a step.',
        step: 'Try it a few times at a sleepy moment, and let them settle completely in between.',
      },
      realism: {
        pattern:
          /fake|pretend|for real|real thing|cheat|(behind|outside|from) the door|right outside|just practice|(smell|hear)s? me|where .{0,12}wait|how far|f[au]rther|hallway/,
        lead: 'Dogs do notice, and it’s fine for now if {name} can tell you’re close by. Calm practice still counts. Over time, make it look more like the real thing: walk farther off, lock the door, start the car.',
        step: 'Add one of those at a time, on an otherwise easy day.',
      },
      otherCues: {
        pattern:
          /coat|jacket|bag|purse|garage|car\b|clothes|uniform|makeup|hair|laptop|lock|alarm|shower|backpack|glasses|hat\b|mascara|perfume/,
        lead: '{name} has learned that this predicts being left. Keep it out of your sessions for now, then add it back by itself: do it, stay home, and carry on as usual until it gets no more than a glance.',
        detail:
          '[isDoorPractice] I’d finish the six door levels first. You’re on level {level}.',
        step: 'Add only one new cue at a time, on an otherwise easy day.',
      },
      general: {
        lead: '{name} has learned that those little routines predict being left. We undo that by doing one, going nowhere, and repeating until it’s boring. If even that causes worry, shrink it: touch the keys or shoes without picking them up.',
        detail: [
          '[isDoorPractice isImproving !best] It’s working. {trend}',
          '[isDoorPractice] That’s what door practice is for, and you’re on level {level} of 6.',
        ],
        step: [
          '[isDoorPractice] Outside sessions, keep keys and shoes out of sight and earshot where you can.',
          '[!isDoorPractice] Leave that cue out of timed absences for now, and bring it back during the short warm-ups first.',
          ...VET_STEPS,
        ],
      },
    },
    detail: [
      '[isDoorPractice] So far, they’ve been calm in {calmShare}.',
      '[!isDoorPractice] You’re on timed absences now, at {target}.',
    ],
    reason:
      'If {name} is already anxious when you reach the door, no absence is short enough to feel safe. When a cue keeps leading to nothing, it stops being a warning.',
    more: 'You’re aiming for indifference. It’s fine if {name} looks up or wanders over, while panting, whining or blocking the door means it was too much. Skip treats, which can make the cue more interesting.',
    fallback:
      'If {name} still reacts, go smaller: look at the keys, or just walk toward them. If even that is too much after two weeks, ask your vet about extra help.',
  },

  'greetings-and-goodbyes': {
    question: 'Should I say goodbye when I leave?',
    relatedTopics: ['departure-cues', 'warm-ups-and-rests', 'next-session'],
    answers: {
      sneaking: {
        pattern:
          /sneak|slip (out|away)|disappear|distract|asleep|without (him|her) (see|notic|know)/,
        lead: 'Let {name} see you go. Sneaking out may work once, but discovering you’ve vanished teaches a dog to keep watch all the time.',
        step: 'Say one quiet phrase, like “back soon,” and walk out normally.',
      },
      franticGreeting: {
        pattern:
          /(goes|going) (mental|crazy|nuts|wild|berserk)|frantic|all over me|so excited|jumps/,
        lead: 'A wild welcome is often relief. Don’t ignore or scold {name} for it. Say a soft hello, keep your hands low, and walk on into the room.',
        step: 'Time how long it takes to fade. More than a couple of minutes suggests the absence was too long.',
      },
      greeting: {
        pattern:
          /ignore|home|greet|hello|hi\b|(get|come|walk|coming|im) back|return|excited|jump|afterward|arriv|welcome|(get|walk) in|happy to see/,
        question: 'How should I greet my dog when I get home?',
        lead: 'You don’t need to ignore {name}. Say a warm, quiet hello, then get on with something ordinary, so that coming home is pleasant and unremarkable.',
        detail:
          'A frantic greeting that takes minutes to fade can mean the absence was too long.',
        step: 'Save games and treats until they’ve settled, and note how long that took.',
      },
      general: {
        lead: 'A short, calm goodbye is fine for {name}. Long hugs and apologies make leaving into an event, so act as if you’re stepping into the next room.',
        detail:
          '[hasCueOnset] Since the worry starts while you get ready, the less ceremony the better.',
        step: 'Pick one phrase, like “back soon,” and use it only for absences you know they can handle.',
      },
    },
    detail: [
      '[isDoorPractice] Door practice is a good place to rehearse it.',
      'You can rehearse it in the {warmUps} {when}.',
    ],
    reason:
      'Affection doesn’t cause anxiety. We keep things low-key so there’s little contrast between you being here and being gone, and nothing for {name} to wait up for.',
    more: 'Ask everyone at home to come and go the same quiet way. If {name} is bouncy at the door, keep your hands low and your voice soft, and walk on into the room.',
    fallback:
      'If your goodbye phrase starts to worry {name}, drop it. If greetings stay frantic, make the absences shorter, since the greeting is only a symptom.',
  },
} satisfies GuidanceByTopic;
