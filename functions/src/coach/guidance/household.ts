import { SESSION_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

export const HOUSEHOLD_GUIDANCE = {
  'life-changes': {
    question: 'Will moving house set us back?',
    relatedTopics: ['missed-days', 'sitters-and-daycare', 'next-session'],
    guideId: 'setbacks',
    answers: {
      loss: {
        pattern:
          /died|passed|put (to sleep|down)|griev|lost (our|my)|divorce|broke up|split|moved out|has left|college|deploy|ex left/,
        lead: 'I’m sorry. That’s a big change for you both. Dogs feel it when someone is missing, and {name} may be clingier for a few weeks. Keep meals and walks predictable, and give all the comfort you like.',
        step: 'Take a few days off, then restart with very easy sessions. Call your vet if they go off their food.',
      },
      baby: {
        pattern: /baby|pregnan|newborn|expecting|im due/,
        lead: 'A baby changes every routine {name} relies on, so a dip is normal. Bring in new walk times, gates and helpers gradually, ahead of time if you can.',
        detail: 'Three easy sessions a week is enough to hold on to progress.',
        step: 'Line up someone who can take them at short notice.',
      },
      travel: {
        pattern: /travel|vacation|holiday|trip|hotel|airbnb|staying (at|with)/,
        lead: 'What {name} has learned at home may not carry over to a new place, so don’t leave them alone in a hotel or someone else’s house. A break from training does no harm.',
        detail: 'Even the usual {comfortableTime} could be too much there.',
        step: 'For a longer stay, let them settle for a few days, then try stepping out for just a moment.',
      },
      move: {
        pattern: /mov(e|ing)|new (house|home|apartment|flat|place)/,
        lead: 'Expect a dip after a move, since the door, sounds and smells are all new to {name}. The learning isn’t lost, and it usually comes back faster the second time.',
        detail: 'Don’t count on the current {comfortableTime} at first.',
        step: 'Allow a week to settle, with the same bed and routine. Then start with a few seconds outside the new door.',
      },
      general: {
        lead: 'Any big change can shake {name}’s confidence for a while. Keep meals, walks and sleeping spots as steady as you can, and ask less in training until things settle.',
        detail: '[!needsVet] {recoveries}',
        step: 'Mention the change in your session notes, and come back early whenever you see worry.',
      },
    },
    detail: [
      '[isSenior] Older dogs often take longer to adjust.',
      '[isRescue] A dog who has changed homes before may feel it more.',
      'Don’t be surprised if {comfortableTime} is too much for a while.',
    ],
    reason:
      'Dogs learn in context. {name} has learned that this door and this routine are safe, and when the picture changes, they need to check that the rule still holds.',
    more: 'Change one thing at a time for {name} where you can. Familiar bedding, the same walk times and the same goodbye phrase all help carry the learning across.',
    fallback:
      'If {name} is still unsettled a month after the change, or is eating or sleeping differently, see your vet.',
  },

  'one-person-attachment': {
    question: 'Can my partner run some of the sessions?',
    relatedTopics: ['following-at-home', 'sitters-and-daycare', 'next-session'],
    answers: {
      sharedTraining: {
        pattern:
          /sessions?|train|who (leaves|should)|both|take turns|together|same person|each of us|which of us|share|do it\b|help|leave too/,
        lead: 'Everyone {name} lives with should take a turn, because one person leaving can feel quite different from another. Whoever runs the session, the home needs to be empty for it to count as time alone.',
        detail:
          '[!isDoorPractice] With someone new, be ready to come back well before {target}.',
        step: 'Start with whoever they find easiest, and put who left in the session note.',
      },
      general: {
        lead: 'Some dogs feel safe only with one person. It’s no reflection on anyone else, and {name} can learn to widen the circle. Have the other person take over some meals, walks and games, while you stay as loving as ever.',
        step: 'Practice stepping out for a few seconds while that person stays, and build up as you would for time alone.',
      },
    },
    detail: [
      '[isNewRescue] After only {timeSinceAdoption} at home, clinging to one person is very common.',
      'Whoever is involved should know that {mainSign} means stop.',
    ],
    reason:
      'To {name}, you’re the signal that everything is all right. Good, predictable time with other people lets them become that signal too, and that makes cover much easier.',
    more: 'Let {name} choose to approach, and keep it fun. It’s often easier for a dog to leave you than to be left, so start with the other person taking them for a walk.',
    fallback:
      'If {name} panics without you even in good company, tell your vet. That makes frightening absences very hard to avoid, so extra help is worth having early.',
  },

  'following-at-home': {
    question: 'Is it okay that my dog follows me everywhere?',
    relatedTopics: [
      'one-person-attachment',
      'departure-cues',
      'causes-and-blame',
    ],
    answers: {
      nights: {
        pattern: /night|sleep|bed|nite/,
        lead: 'It’s fine for {name} to sleep near you. It doesn’t cause separation anxiety, and a night spent crying behind a door is one more frightening absence.',
        detail:
          '[isPuppy] Puppies in particular settle faster with someone close.',
        step: 'If you want them elsewhere in the end, move their bed a little every few nights.',
      },
      closedDoors: {
        pattern: /bathroom|toilet|shower|door|upstairs|basement|calls|loo\b/,
        lead: 'For now, let {name} come along or leave the door ajar. If a closed inside door causes worry, treat it like a tiny absence: close it for a second, open it, and build up slowly.',
        step: 'Put a comfortable bed just outside that door, and keep this practice to a minute or two a day.',
      },
      general: {
        lead: 'Following you around isn’t something you need to stop. Many relaxed dogs do it too, and pushing {name} away or rationing attention won’t make time alone easier.',
        detail: [
          '[isNewRescue] After only {timeSinceAdoption} with you, it’s very normal, and it often eases on its own.',
          '[isPuppy] For a puppy it’s completely normal.',
          '[isSenior] If the clinginess is new, tell your vet, since older dogs often stay close when they feel unwell.',
        ],
        step: 'Put a bed where they can see you, and quietly drop a treat there whenever they choose it.',
      },
    },
    detail: [
      '[isNewRescue] Clinginess often eases by itself as a rescue settles in.',
    ],
    reason:
      'Independence grows out of feeling secure. When {name} trusts that you’re available, keeping track of you matters less. Shutting them out tends to make them watch harder.',
    more: 'Make it a game: settle {name} on a mat with a chew, take one step away, and come back. Work up to a moment out of sight, and always leave them free to follow.',
    fallback:
      'If {name} can never rest unless they’re touching you, mention it to your vet. Anxiety that runs all day usually needs more than alone-time practice.',
  },

  'second-dog': {
    question: 'Would getting a second dog help?',
    relatedTopics: ['sitters-and-daycare', 'how-it-works', 'camera-setup'],
    answers: {
      existingDogs: {
        pattern:
          /(my|the|our) other dog|both|the dogs|(have|got) (two|three|2|3|a pair)|littermate|separate|together/,
        lead: 'Practice the way you’ll really leave. If the dogs will be home together, train them together, and go at the pace of whichever finds it hardest. It still counts as time alone for {name}.',
        detail:
          'Separate them only if there’s tension between them, or food is left out.',
        step: 'Get both on camera. Each dog who worries can have a plan and a chat of their own.',
      },
      general: {
        lead: 'Another animal probably won’t fix this. Most dogs like {name} are missing their people, and stay just as upset with a companion beside them. Get one only if you want one anyway.',
        step: [
          'To test it, borrow a calm dog they know for a session, and compare the video.',
          ...SESSION_STEPS,
        ],
      },
    },
    detail: [
      '[isSenior] A newcomer can also be a lot for an older dog.',
      '[isNewRescue] After only {timeSinceAdoption} with you, I’d avoid another big change.',
      '[isVocal] You could also end up with twice the noise.',
    ],
    reason:
      'The fear is about people leaving, and another animal doesn’t replace that for {name}. A newcomer is also a big change, and you could end up with two worried pets.',
    more: 'A few dogs do relax with a companion. If {name} is clearly calmer with a borrowed dog over several sessions, fostering lets you test it properly before you commit.',
    fallback:
      'If another dog makes no difference to {name}, that’s the usual result. Human company for real absences, plus the daily session, is the dependable route.',
  },
} satisfies GuidanceByTopic;
