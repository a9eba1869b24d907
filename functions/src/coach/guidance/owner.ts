import { OWNER_CRISIS_TEXT } from '@doorstep/core';
import type { GuidanceByTopic } from './types';

const ENCOURAGEMENT = [
  '[needsVet] The last few sessions have been really hard, and you shouldn’t carry that alone. Your vet can help.',
  '[isImproving] Your effort is showing. {trend}',
  '[!needsVet] You’ve shown up for {sessionCount}, and that counts.',
];

export const OWNER_GUIDANCE = {
  'owner-burnout': {
    question: 'I’m exhausted. How do I keep going?',
    relatedTopics: [
      'sitters-and-daycare',
      'progress-summary',
      'professional-help',
    ],
    guideId: 'ownerWellbeing',
    answers: {
      crisis: {
        lead: `[reportsCrisis] ${OWNER_CRISIS_TEXT} {name} doesn’t need a session today.`,
      },
      isolation: {
        pattern:
          /prisoner|i miss|so alone|no ?(one|body) (gets|understands)|trapped|social|friends|old life|lonely|isolat|stuck (at|in)|cant (go|leave)|hostage/,
        lead: 'Not being able to walk out your own door is a real loss, and most people don’t see it. You need time away, and taking it helps {name} too.',
        detail: ENCOURAGEMENT,
        step: 'Book someone to stay with them for one evening this week, and spend it on something that isn’t an errand.',
      },
      guilt: {
        pattern:
          /guilt|resent|hate|angry|(bad|terrible|awful) (owner|person|dog|mom|dad)|fail|regret|mistake|(feel|im) (so )?(mean|cruel)|never got|shouldnt have/,
        lead: 'You can love {name} and still feel guilty, resentful or fed up. Nearly everyone who lives with this does, and it doesn’t make you a bad owner.',
        detail: ENCOURAGEMENT,
        step: 'Take a day off training, and do one thing together that you both simply enjoy.',
      },
      givingUp: {
        pattern:
          /giv(e|ing) up|quit\b|towel|had enough|bother\b|losing hope|hopeless/,
        lead: 'I’m sorry it’s come to feel like this. Wanting to stop usually means you’ve carried too much for too long, and a pause isn’t giving up on {name}.',
        detail: ENCOURAGEMENT,
        step: 'Don’t decide anything today. Take two days off training, and tell one person how hard this has been.',
      },
      worry: {
        pattern:
          /scared|frightened|afraid|worr|anxious|nervous|panic|freaking|dread/,
        lead: 'It’s hard to watch a dog you love struggle, and your worry shows how much {name} matters to you. You don’t have to solve it all today.',
        detail: ENCOURAGEMENT,
        step: 'Tell me which part worries you most, and we’ll take that one first.',
      },
      general: {
        lead: 'I’m sorry. This is one of the most draining problems a dog can have, and feeling worn down doesn’t mean you’re failing {name}.',
        detail: ENCOURAGEMENT,
        step: [
          'Take two days off. It won’t cost any progress. Then ask one person to cover a few hours that are just for you.',
          'Tell one person today how hard this has been.',
        ],
      },
    },
    reason:
      'You’re on call for {name} all day, progress comes in seconds, and few people understand. Anyone would be tired. Rest is what lets you keep going long enough for it to work.',
    more: 'Judge {name}’s progress by the month, never by the day. A standing weekly slot with a sitter, and a group of owners who are going through the same thing, both make it lighter.',
    fallback:
      'If rest doesn’t lift it, or it’s affecting your sleep, work or mood most days, please talk to your own doctor or a counselor. A trainer or vet can take some of {name}’s care off your shoulders too.',
  },

  rehoming: {
    question: 'What if I can’t keep my dog?',
    relatedTopics: [
      'professional-help',
      'sitters-and-daycare',
      'owner-burnout',
    ],
    guideId: 'ownerWellbeing',
    answers: {
      decided: {
        pattern: /decided|how (do|would|can) (i|we)|anyone adopt|called the/,
        lead: 'I’m sorry. That’s a painful place to be. {name}’s best chance is a home where someone is usually in, found through their rescue, breeder or a foster-based group. Be open about the anxiety, so the next home lasts.',
        step: 'Talk it over with your vet, and pass on the history with Export as CSV in Settings.',
      },
      general: {
        lead: 'Thinking about it doesn’t make you a bad person, and only you know what you can sustain. Before deciding about {name}, it’s worth trying two things that often change the picture: a vet’s help, and regular cover so you get your life back.',
        detail: ENCOURAGEMENT,
        step: 'Don’t decide on a bad day. Book the vet, and pick a date to look at it again.',
      },
    },
    reason:
      'Exhaustion makes it hard to see clearly, and many dogs improve once treatment and cover are in place. If you’ve tried those, you’ll know that whatever you choose for {name} was considered.',
    more: 'Ask yourself whether {name} can have company most days, whether you can keep this up for some months, and how your own health is. A trainer or vet can talk it through without judging.',
    fallback:
      'If it still can’t work, finding {name} a home with more company can be a loving choice. Go through their rescue, breeder or a foster-based group, and share the full history.',
  },
} satisfies GuidanceByTopic;
