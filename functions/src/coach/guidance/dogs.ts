import { CURRENT_ABILITY, SESSION_STEPS, VET_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

export const DOG_GUIDANCE = {
  puppy: {
    question: 'Is training different for a puppy?',
    relatedTopics: ['crate', 'toileting', 'next-session'],
    guideId: 'puppy',
    answers: {
      otherAge: {
        lead: '[!isPuppy] Puppies don’t reliably grow out of this, so they follow the same small steps, with more potty breaks and two hours alone at most. {name}’s profile isn’t set to puppy, so the plan doesn’t apply that limit.',
        detail: CURRENT_ABILITY,
        step: 'If they’re under a year old, change the age in Settings. A new puppy can have a profile of their own.',
      },
      limit: {
        pattern: /how (long|much)|limit|hours|bladder|hold/,
        lead: 'Two hours is the most I’d work toward while {name} is a puppy, and a very young one needs a potty break much sooner. The real limit is how long they stay calm.',
        detail: CURRENT_ABILITY,
        step: 'Arrange company for anything longer.',
      },
      phase: {
        pattern: /phase|grow out|outgrow|normal|fear period|teeth|adolescen/,
        question: '[isPuppy] Will my puppy grow out of it?',
        lead: 'It’s normal for a puppy to find being alone hard, and it doesn’t mean {name} will always struggle. They don’t reliably grow out of it without practice, though. Expect wobbles around teething and adolescence.',
        detail: '[isImproving] You’re on the right path. {trend}',
        step: SESSION_STEPS,
      },
      general: {
        lead: 'Puppies need tinier steps, lots of sleep and frequent potty breaks, and should never be left to cry. {name} isn’t too young to learn this, as long as it stays easy.',
        detail: '[isImproving] It’s going the right way. {trend}',
        step: 'Do {target} {when} after play, a meal and a potty break, just as they’re getting drowsy.',
      },
    },
    reason:
      'For a young animal, being alone really is dangerous, so crying is built in. Short, safe absences show {name} otherwise before a lasting fear can form.',
    more: 'Let {name} spend happy time with other people now, so sitters are easy later. Notice when they wander off to nap or play alone, and leave them to it.',
    fallback:
      'If {name} panics at even a few seconds after two or three weeks of gentle practice, bring it up with your vet. Early help works best.',
  },

  senior: {
    question: 'Is it different for an older dog?',
    relatedTopics: ['professional-help', 'progress-summary', 'must-leave'],
    guideId: 'senior',
    answers: {
      tooOld: {
        pattern: /too (old|late)|still learn|new tricks/,
        lead: '{name} isn’t too old. Older dogs learn this the same way, as long as they’re comfortable in their body.',
        detail: 'They’ve already shown you a calm {best}.',
        step: [
          ...VET_STEPS,
          '[canTrain] If there hasn’t been a checkup lately, book one alongside the training.',
        ],
      },
      cognition: {
        pattern:
          /dementia|cognitive|confus|senile|sight|blind|deaf|hearing|wander/,
        lead: 'Fading senses or memory can make being alone frightening, and only a vet can tell whether that’s happening to {name}. Night waking, getting stuck in corners, staring or new accidents are all worth reporting.',
        detail:
          'Meanwhile, keep the furniture and routine the same, and leave a light on.',
        step: 'Write down what you’ve noticed, and book a checkup this week.',
      },
      general: {
        lead: 'When an older dog starts to struggle alone, there’s usually a medical trigger, such as pain, fading senses or memory changes. I can’t tell which, if any, applies to {name}, but a vet can, and many are treatable.',
        detail: '[needsVet] With signs in {latestSignShare}, I wouldn’t wait.',
        step: 'Book a checkup, and bring the summary for the vet from Settings.',
      },
    },
    reason:
      'A dog who hurts, or can’t see or hear as well, feels more vulnerable and leans on you more. Dogs hide pain well, so anxiety may be the only sign {name} gives.',
    more: 'Make resting easy for {name}: a supportive bed, rugs on slippery floors, water close by, and a potty break right before you go.',
    fallback:
      'If the checkup finds nothing and {name} still struggles, ask for a referral to a veterinary behaviorist, and keep them in company meanwhile.',
  },

  'new-rescue': {
    question: 'How long does a rescue take to settle in?',
    relatedTopics: ['following-at-home', 'must-leave', 'next-session'],
    guideId: 'rescueFirstMonths',
    answers: {
      past: {
        pattern:
          /abandon|stray|past\b|abus|trauma|previous|trust|mistreat|neglect|beaten|dumped|street|(old|last|first|former) (owner|home|family)|before (us|me|we|i)\b|com(e|ing) back/,
        lead: 'We can’t know what {name} remembers, but losing a home can make a dog unsure that people come back. You don’t need the backstory to help. Predictable days and tiny, safe departures build that trust.',
        detail: '[isImproving] It’s already happening. {trend}',
        step: SESSION_STEPS,
      },
      starting: {
        pattern: /too (soon|early)|when (should|can|do)|start|wait/,
        lead: [
          '[isInFirstDays] {name} came home only {timeSinceAdoption} ago, so sleep and routine come first. Start sessions once they’re eating and resting normally.',
          'Gentle practice is fine as soon as {name} is eating and sleeping normally. It’s real absences that should wait until the training catches up.',
        ],
        detail: '[isImproving] The log says they’re coping. {trend}',
        step: [
          '[isInFirstDays] For now, keep the days quiet and avoid leaving them alone.',
          ...SESSION_STEPS,
        ],
      },
      general: {
        lead: [
          '[isInFirstDays] {name} has been home just {timeSinceAdoption}, and everything is still strange. Rescues tend to need days to decompress, weeks to learn your routine and months to feel at home.',
          '[isInFirstWeeks] {name} has been home only {timeSinceAdoption}, and worry about being left is very common at this stage. Rescues tend to need weeks to learn your routine and months to feel at home.',
          '[isNewRescue] At {timeSinceAdoption} in, {name} is still settling. Feeling at home often takes about three months, and some of the worry may ease along the way.',
          '{name} has been with you {timeSinceAdoption}, so this is probably more than settling in, and waiting is unlikely to fix it. Gradual practice can.',
          'Rescues tend to need days to decompress, weeks to learn your routine and months to feel at home. If {name} is new to you, some worry may ease with time, and gentle practice helps the rest.',
        ],
        detail: [
          '[isImproving] You’re already seeing change. {trend}',
          ...CURRENT_ABILITY,
        ],
        step: 'Keep meals, walks and bedtime predictable, and arrange company for real absences.',
      },
    },
    reason:
      'A dog who changes homes loses everything familiar at once, and you become the one safe thing. {name} needs many small experiences of you leaving and returning before it feels dependable.',
    more: 'Keep {name}’s world small at first: few visitors, quiet walks and a resting spot where nobody bothers them. Many shelters offer free behavior support, so ask yours.',
    fallback:
      'If {name} is no more settled after a couple of months, or the panic is severe now, see your vet. It doesn’t mean you’re the wrong home.',
  },

  toileting: {
    question: 'What about accidents when left alone?',
    relatedTopics: ['reading-signs', 'professional-help', 'must-leave'],
    answers: {
      pads: {
        pattern: /pads?\b|diaper|napp(y|ies)|clean|smell|water/,
        lead: 'Pads can protect the floor, and an enzyme cleaner removes the smell that draws {name} back. Neither treats the cause, if the cause is fear.',
        step: 'Give a potty break right before you leave, and never hold back water.',
      },
      beforeSession: {
        pattern: /(pee|wee|potty|toilet)( break)? (first|before)/,
        lead: 'A potty break right before you start is a good habit. {name} will settle more easily on an empty bladder.',
        step: 'Allow a few quiet minutes afterward, then begin.',
      },
      greeting: {
        pattern: /when i (come|get|walk) (back|home|in)\b.{0,4}$|excite/,
        lead: 'A little pee as you say hello is usually excitement or nerves, and {name} can’t help it. A puddle that’s already there when you arrive points to fear or a full bladder instead.',
        step: 'Keep greetings low and quiet, and go straight out for a potty break.',
      },
      duringSession: {
        pattern: /session|practice|during|training today/,
        lead: [
          '[isPuppy] In a puppy it may just be a full bladder. If {name} had only just been out, or was also whining or pacing, treat it as distress.',
          'An accident during a short session usually means {name} was well past their limit. Log it as distressed, so the plan steps back.',
        ],
        step: 'Clean up without comment, and start the next session right after a potty break.',
      },
      general: {
        lead: [
          '[isPuppy] At {name}’s age it could be a small bladder, stress or both. Accidents that also happen when you’re home point to house training. Ones that come only when alone, soon after a potty break, point to fear.',
          'If {name} is clean when you’re home, accidents when alone are most likely fear, which a dog can’t control. It’s never spite, so please don’t scold.',
        ],
        detail: [
          '[isSenior] In an older dog, have a vet rule out medical causes first.',
          '[!isPuppy] If it’s new, or happens in company too, have a vet check for a medical cause.',
          '{askedSign}',
        ],
        step: 'Give a potty break just before you go, and use the camera to see what comes first.',
      },
    },
    reason:
      'Fear speeds up the gut and bladder, in dogs as in people. {name} hasn’t forgotten the rules, and can’t connect a scolding with something that happened earlier.',
    more: 'Use an enzyme cleaner, and note when and where each of {name}’s accidents happens. Near the exit and soon after you leave is typical of distress.',
    fallback:
      'If accidents continue while {name} looks calm, or you see straining, blood or extra thirst, see your vet promptly.',
  },

  destruction: {
    question: 'How do I stop the chewing and scratching?',
    relatedTopics: ['crate', 'must-leave', 'reading-signs'],
    answers: {
      deterrents: {
        pattern: /bitter|spray|deterr|put something/,
        lead: 'A bitter spray won’t stop a frightened dog, and {name} would only move on to something else. A plain barrier, such as a scratch guard, protects things without adding anything unpleasant.',
        step: 'Keep time alone short enough that it never starts.',
      },
      exits: {
        pattern: /door|frame|window|blind|curtain|carpet|wall/,
        lead: 'Damage around doors and windows usually means {name} was trying to get to you. That’s panic, and it stops when absences end before the fear starts. A scratch guard saves the door in the meantime.',
        detail: CURRENT_ABILITY,
        step: 'Check their nails, paws and teeth, see a vet about any injury, and arrange company for longer absences.',
      },
      belongings: {
        pattern: /smell|my (shoes|clothes|stuff|things|pillow)|remote/,
        lead: 'Things that smell of you are comforting, so a worried dog seeks them out and chews to cope. {name} isn’t taking revenge.',
        detail: CURRENT_ABILITY,
        step: 'Put shoes, laundry and remotes out of reach, and arrange company for longer absences.',
      },
      general: {
        lead: 'Chewing and digging are how some dogs cope with fear, so the fix is to keep {name}’s time alone short enough that it never starts. Scolding or crating would leave the fear in place.',
        detail: [
          '[isPuppy] Puppies also chew for fun and teething. On camera that looks relaxed, while anxious chewing looks frantic.',
          ...CURRENT_ABILITY,
        ],
        step: 'Put away cords, trash and anything that could be swallowed. If you think something was, call a vet right away.',
      },
    },
    reason:
      'Chewing is soothing, and things that smell of you draw a worried dog most. {name} isn’t angry with you. The damage shows that the absence went on too long.',
    more: 'Check the video for when it starts. Soon after you leave, with panting or pacing, points to fear. Much later, with a loose body, suggests {name} needs more to do.',
    fallback:
      'If {name} is destructive even in very short absences, stop leaving them alone and talk to your vet, before they get hurt.',
  },
} satisfies GuidanceByTopic;
