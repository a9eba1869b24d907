import { CURRENT_ABILITY } from './commonText';
import type { GuidanceByTopic } from './types';

const COVER_STEPS = [
  'Ask a friend, neighbor or sitter to stay with them, or take them along.',
  'For now, bring them with you or find someone to stay.',
];

export const ABSENCE_GUIDANCE = {
  'must-leave': {
    question: [
      '[goal] How do I plan cover for the hours I’m away?',
      'What if I have to go out today?',
    ],
    relatedTopics: ['sitters-and-daycare', 'forecast', 'max-time-alone'],
    guideId: 'realAbsences',
    answers: {
      alreadyLeft: {
        pattern:
          /had to (leave|go)|(i|we) left(?!.*sec)|was (left|alone)|got (stuck|held up)|(was|home) late|ended up leaving|ruin|undo/,
        lead: 'Life happens, and one long absence doesn’t erase what {name} has learned. They may be more watchful for a few days. It’s repeated ones that stall training.',
        detail: '[!needsVet] {recoveries}',
        step: 'After one, take a rest day, then watch the next session closely and come back early if you need to.',
      },
      noCover: {
        pattern:
          /no ?(one|body)|no (choice|option|help|family|friends)|cant (find|afford|get)|(dont|do not) have any/,
        question: 'What if I have to leave and nobody can help?',
        lead: 'If there’s truly no one, make it as short and safe as you can for {name}: a walk and potty break first, water, hazards put away, a camera on, and no closed crate. Expect a wobble afterward.',
        detail:
          '[hasSelfInjury] Because they’ve hurt themselves before, please ask your vet about day boarding instead.',
        step: 'If it will keep happening, call your vet ahead of time about help for those days.',
      },
      planCover: {
        pattern:
          /cover|(i|we) work\b|at work|boss|manager|shifts?\b|office|back to work|new job|every (week)?day|real life|full time|(9|nine) (to )?(5|five)|the gap|meantime|(until|till?) then/,
        lead: '[!hasStatedDuration] List the hours you’ll be out each week, and put a name against each block: family, a neighbor, a sitter, daycare or a day working from home. {name} needs company for the whole stretch, so a drop-in visit isn’t enough yet.',
        detail: [
          '[isGoalOutOfReach] Your goal of {goal} is roughly {goalForecast} away, so plan from {goalDate} through the long end of that.',
          '[isGoalOverLimit] Your {goal} will always need a break in the middle, since {limit} is the limit.',
          ...CURRENT_ABILITY,
        ],
        step: 'Book one trial day this week, and find one backup person.',
      },
      comfortableDuration: {
        lead: '[isAskedComfortable !isAskedOverLimit !followsRedFlag !breakLength] That should be fine. {name} is comfortable for about {comfortableTime} at the moment.',
        detail: [
          '[!wasLastCalm] The last session wasn’t calm, though, so stay close.',
          '[isPuppy] Fit in a potty break first.',
        ],
        step: 'Leave the way you do in practice, keep the camera on, and head back if you see worry.',
        reason:
          'It’s within what {name} has been doing calmly in practice, where the best so far is {best}. Real outings look a little different from sessions, which is why I’d still watch.',
      },
      longDuration: {
        verdict: [
          '[asksYesOrNo canTrain isAskedNear !isAskedOverLimit !breakLength] Almost.',
          '[asksYesOrNo hasSessions !isAskedOverLimit canTrain] I wouldn’t yet.',
        ],
        lead: [
          '[canTrain isAskedOverLimit isAskedEstimated] That means about {asked} away, which is too long for {name} to be alone. {Limit} is the most I’d advise, even for a relaxed dog of this age.',
          '[canTrain isAskedOverLimit] {Asked} is too long for {name} to be alone. {Limit} is the most I’d advise, even for a relaxed dog of this age.',
          '[followsRedFlag asked] After what you told me earlier, I wouldn’t leave {name} alone until you’ve spoken to a vet.',
          '[needsVet asked] I wouldn’t leave {name} alone at all just now. There were signs in {latestSignShare}, even in practice.',
          '[isDoorPractice asked] {name} will need company for that. You’re on level {level} of 6 in door practice, so even a short real absence is likely to be frightening.',
          'It’s been {breakLength} since {name} practiced, so I can’t vouch for {asked}. Check with an easy session first.',
          '[isAskedNear] {name} is comfortable for about {comfortableTime}, so {asked} is close, but I’d reach it in practice first.',
          '[isAskedEstimated] That usually means about {asked} away, and {name} is comfortable for only about {comfortableTime} so far.',
          '{name} is comfortable for about {comfortableTime}, and {asked} is well beyond that.',
          '[!hasSessions isAskedWithinBaseline] You told me {name} manages about {baseline}, so it may be fine. I haven’t seen a session yet, so check on camera first.',
          'Nothing in {name}’s log shows yet that {asked} alone would be comfortable.',
        ],
        detail: [
          '[canTrain isAskedOverLimit] Right now they’re comfortable for about {comfortableTime}.',
          '[canTrain isAskedOverLimit !comfortableTime] For now, they need company even for short outings.',
          '[canTrain !isAskedOverLimit] At the recent pace, it’s roughly {askedForecast} away.',
        ],
        step: COVER_STEPS,
      },
      general: {
        lead: 'When you have to go out, the aim is that {name} has company. It doesn’t have to be you: a friend, neighbor, sitter or daycare all work, and so does taking them along.',
        detail: CURRENT_ABILITY,
        step: 'Look at the week ahead, and ask someone now for each time you’ll be out.',
      },
    },
    reason:
      'Each session promises {name} that you’ll be back before it gets scary. A long absence breaks that promise, and they can’t tell practice from the real thing. Dogs rarely recover while they’re still being left to panic.',
    more: 'Cover for {name} needn’t be expensive. Try swapping with another owner, a student who wants a quiet desk, or a retired neighbor. A group chat with specific dates gets more yeses than a general plea. Never use a parked car.',
    fallback:
      'Ask whether your vet or a groomer can board {name} for a few hours, or whether the outing can move or go online. If you still have to go, keep it short, put hazards away, leave any crate open, and rest from training the next day.',
  },

  'sitters-and-daycare': {
    question: 'Would a sitter or daycare help?',
    relatedTopics: ['must-leave', 'one-person-attachment', 'forecast'],
    guideId: 'realAbsences',
    answers: {
      car: {
        pattern: /(in|into) (the|my) car/,
        lead: 'Taking {name} along is a good idea when someone can stay with them. Please don’t leave them alone in a parked car, which can get dangerously hot or cold within minutes.',
        step: 'Look for dog-friendly stores and curbside pickup, or bring a friend to wait with them.',
      },
      cost: {
        pattern:
          /afford|expensive|pricey|cost|cheap|money|budget|find|ask (my )?friends|who (can|could)|no ?(one|body)/,
        question: 'What if I can’t afford daycare or a sitter?',
        lead: '{name} just needs a person nearby, and that can be free. Try swapping days with another owner, offering a student or remote worker your wifi, or asking a retired neighbor who misses having a dog.',
        step: 'Start a group chat of possible helpers, and post specific dates and hours.',
      },
      boarding: {
        pattern: /kennels?\b|boarding/,
        lead: 'I’d choose a home where someone is around. Kennels usually mean hours alone in a run, which is exactly what {name} finds hardest.',
        step: 'Do a trial visit first, and agree that they won’t be left alone there.',
      },
      briefing: {
        pattern:
          /what (do|should) i tell|instructions|(can|could) .{0,12}leave (him|her|he)|never met|stranger/,
        lead: 'Let them meet while you’re home first. Then the one rule is that {name} is never left alone, even for a quick errand, and never scolded for worrying.',
        step: 'Write that down for them, with your number and your vet’s.',
      },
      walker: {
        pattern: /walker|drop in|pop in|lunch|midday|visit/,
        lead: 'A visit breaks up the day, but {name} would still be alone before and after it. It works once each of those stretches is within their calm time.',
        detail: CURRENT_ABILITY,
        step: 'Until then, choose someone who can stay, or who can have them over.',
      },
      dependence: {
        pattern:
          /worse|depend|count as|set (him|her|us) back|undo|hurt|crutch|set back|clingy/,
        lead: 'Company won’t make {name} more dependent or set you back. It doesn’t teach being alone either. It keeps fear from being rehearsed, so that the sessions can do the teaching.',
        step: 'Keep training about five days a week, and let them unwind at home before a session.',
      },
      dislikesDaycare: {
        pattern:
          /(hates|doesnt like|not good with|scared of) .{0,10}(dogs|day ?care)/,
        lead: 'Then I’d skip daycare. What {name} needs is a person nearby, and a quiet home does that better than a room full of dogs.',
        step: 'Look for a sitter who takes one dog at a time, or a friend who works from home.',
      },
      daycare: {
        pattern: /^(?!.*sitter).*day ?care/,
        lead: 'Daycare is good cover if {name} enjoys other dogs. Look for small groups, real nap time, reward-based handling, and staff who never leave a dog shut away alone.',
        detail: [
          '[isPuppy] For a puppy, check with your vet about vaccinations first.',
          '[isSenior] An older dog is often happier with a quiet sitter.',
          '[isNewRescue] After only {timeSinceAdoption} with you, a sitter at home may be gentler.',
        ],
        step: 'Try a half day first, and see whether they come home relaxed and go back in happily.',
      },
      general: {
        lead: 'Having someone stay with {name} is one of the best things you can do. Most dogs are fine with any kind person, and every frightening absence you prevent protects the training.',
        detail: CURRENT_ABILITY,
        step: 'Do a short trial first, and make sure your helper knows not to step out, even briefly.',
      },
    },
    detail: CURRENT_ABILITY,
    reason:
      'Training tells {name} that being alone is safe, and a long absence says the opposite. With cover in place, the only absences they meet are ones they can handle.',
    more: 'Build a bench of three or four people for {name}, so one cancellation isn’t a crisis. Give each the same short note: never left alone, no scolding, and your vet’s number.',
    fallback:
      'If {name} can’t settle with a helper, have that person visit a few times while you’re home, then leave for just a moment. If nobody but you will do, tell your vet.',
  },

  'max-time-alone': {
    question: 'What’s the longest a dog should be left?',
    relatedTopics: ['sitters-and-daycare', 'forecast', 'must-leave'],
    guideId: 'realAbsences',
    answers: {
      currentLimit: {
        pattern:
          /right now|at the moment|currently|today|for now|safely|how long can (i leave|s?he)|now\b/,
        lead: CURRENT_ABILITY,
        detail:
          'Even for a relaxed dog of this age, {limit} at a stretch is the most I’d advise.',
        step: 'Arrange company for anything longer than they’ve done calmly in practice.',
      },
      general: {
        lead: [
          '[isPuppy] While {name} is a puppy, two hours is the most I’d work toward, and less when very young. For adult dogs the limit is four hours.',
          '[isAskedOverLimit] {Asked} is too long in one stretch, even for a relaxed dog. Welfare guidance puts the limit at four hours, so {name}’s plan stops there.',
          'Four hours at a stretch is the most that welfare guidance advises for any dog, so {name}’s plan stops there.',
        ],
        detail: [
          ...CURRENT_ABILITY,
          '[isSenior] Older dogs often need a potty break sooner.',
        ],
        step: 'For longer days, plan on company now, and a midday walker once training is done.',
      },
    },
    reason:
      'Even a relaxed dog needs a potty break, movement and company. The limit is about {name}’s everyday welfare, so it applies however well the training goes.',
    more: 'A working day can be possible for {name} in the end, as two shorter stretches with a proper walk and company between them. Practice the second stretch too, since it can be the harder one.',
    fallback:
      'If your days are longer than that, mix the options for {name}: daycare on some days, a friend on others, and working from home where you can.',
  },

  neighbours: {
    question: 'What do I tell the neighbors?',
    relatedTopics: ['must-leave', 'background-noise', 'progress-summary'],
    guideId: 'neighbors',
    answers: {
      wording: {
        pattern: /what (do|should|can) i (write|put)|template|wording|draft/,
        lead: 'Something like: “I’m sorry about the noise. {name} gets frightened when alone, and we’re training every day and arranging company meanwhile. Please text me any time you hear anything.”',
        step: 'The note for a neighbor in Settings has a fuller version, with your progress filled in.',
      },
      landlord: {
        pattern:
          /landlord|evict|lease|letting|hoa|council|manage(r|ment)|lose (our|my)|warning|formal|kicked out|fine me|animal control|freeholder/,
        lead: 'That’s stressful, and a prompt written reply helps most. Say that {name} is in daily training for separation distress and that you’re arranging company so the noise stops now. Keep copies, and get local tenant advice if your home is at risk.',
        detail: '[!needsVet] You can point to {sessionCount} on record.',
        step: 'Settings has a note for a neighbor or landlord that you can edit and send today.',
      },
      practiceNoise: {
        pattern: /practice|sessions/,
        lead: 'Sessions should be close to silent, because you come back before {name} gets upset. The noise that bothers neighbors comes from long real absences.',
        detail: 'So far, they’ve been calm in {calmShare}.',
        step: 'Let them know why you’ll be going in and out, and close the door softly.',
      },
      general: {
        lead: 'Talk to them early and kindly. Say you’re sorry about the noise, that {name} is frightened when alone, and that you’re training daily and arranging company for longer absences. People are far more patient when there’s a plan.',
        detail: [
          '[isImproving] You have real progress to share. {trend}',
          'You can tell them you’ve already done {sessionCount}.',
        ],
        step: 'Send the note for a neighbor from Settings, with your number so they can text you if they hear anything.',
      },
    },
    detail: [
      '[isVocal !hasSessions] The noise should stop as soon as they’re no longer left to panic.',
    ],
    reason:
      'Most complaints escalate because people feel ignored, or worry about the dog. Once they know you’re helping {name}, neighbors often become allies, and sometimes sitters.',
    more: 'The quickest way to stop the noise is company for {name} during real absences. It also helps to settle them away from shared walls, with a fan running. Send a short update every couple of weeks.',
    fallback:
      'If complaints continue, ask for dates and times, keep everything in writing, and get a letter from {name}’s vet. Please don’t be pushed into a bark collar, which makes the fear worse.',
  },
} satisfies GuidanceByTopic;
