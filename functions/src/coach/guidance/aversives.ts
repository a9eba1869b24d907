import { CURRENT_ABILITY } from './commonText';
import type { GuidanceByTopic } from './types';

export const AVERSIVE_GUIDANCE = {
  punishment: {
    question: 'Should I tell my dog off for barking?',
    relatedTopics: ['distress-during-session', 'neighbours', 'how-it-works'],
    guideId: 'method',
    answers: {
      regret: {
        pattern:
          /i (just |have |already )?(yelled|shouted|screamed|scolded|snapped|lost|told|smacked|hit|punished)/,
        detail:
          'You’ve also shown up for {sessionCount}, and that counts for far more.',
        lead: 'Scolding doesn’t help, so let that be the last time, but one bad moment won’t ruin things with {name}. It’s a sign of how much strain you’re under.',
        step: 'Do something you both enjoy today and skip the session. Next time, take a breath outside the door before you go in.',
      },
      devices: {
        pattern:
          /collar|shock|citronella|ultrasonic|spray|squirt|debark|muzzle|device|zap/,
        lead: 'Please don’t use that on {name}. Anything that hurts, startles or silences adds a new fear to being alone. A dog may go quiet while the panic gets worse.',
        detail: '{askedSign}',
        step: 'Stop the noise by arranging company for real absences. If neighbors are the worry, Settings has a note you can send them.',
      },
      general: {
        lead: 'Please don’t scold or correct {name}. The behavior comes from fear, and punishment adds a reason to dread both your leaving and your return.',
        detail: 'Treat the {mainSign} as a message that the step was too big.',
        step: 'Come back calmly, log what happened, and let the plan make it easier.',
      },
    },
    detail: ['The {mainSign} will fade as the fear does.'],
    reason:
      '{name} isn’t choosing to panic, so there’s no choice to correct. Punishment can hide the signs you rely on while the fear grows. Veterinary behaviorists and welfare groups advise against it.',
    more: 'If a trainer suggests corrections, or says {name} needs to be shown who’s boss, find another. Look for someone who uses reward-based methods and specializes in separation anxiety.',
    fallback:
      'If gentle training feels too slow, the next step for {name} is your vet, who has humane ways to help. Harsher methods would set you both back.',
  },

  'cry-it-out': {
    question: 'Can I just let my dog cry it out?',
    relatedTopics: ['how-it-works', 'must-leave', 'distress-during-session'],
    guideId: 'method',
    answers: {
      eventuallyStops: {
        pattern: /stops? (after|on)|tire|gives? up|wear|goes quiet/,
        lead: 'Going quiet after a long cry is usually exhaustion. {name} would still have spent that time afraid, and would start the next absence expecting the same.',
        detail: '[isImproving] Staying under the limit is working. {trend}',
        step: 'Come back at the first sign, and build from there.',
      },
      general: {
        lead: 'Leaving {name} to cry is likely to make it worse. Dogs get used to things that are mildly odd, but they grow more sensitive to things that terrify them.',
        detail: [
          '[isPuppy] That goes for puppies too, whose early experiences of being alone tend to stick.',
          '[isImproving] Staying under the limit is working. {trend}',
        ],
        step: 'Keep every absence short enough that the crying never starts.',
      },
    },
    detail: CURRENT_ABILITY,
    reason:
      'Ignoring works on behavior that’s meant to get something. {name}’s crying is fear, and fear doesn’t need an audience. Each long, frightening absence confirms that being alone is dangerous.',
    more: 'If people tell you you’re being soft on {name}, compare it to a fear of water: you’d start in the shallow end. Welfare groups give the same advice.',
    fallback:
      'If {name} has been left to cry before, don’t dwell on it. It’s very common advice. Start from a step that’s easy now, and trust can be rebuilt.',
  },
} satisfies GuidanceByTopic;
