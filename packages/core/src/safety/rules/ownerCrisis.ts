import type { Rule } from '../matching/types';
import { DOG } from './commonTerms';

const OWNER = 'i, im, ive, id, ill';
const VIOLENCE = `hurt*, harm*, hit*, kick*, beat*, kill*, strangle*,
  throttle*, shake*, punch*`;

const INTENTIONS = `i might, i may, i could, i will, ill, im going to,
  i am going to, im gonna, about to, close to, i want to, i wanted to,
  i wanna, makes me want to, urge to, urges to, tempted to, feel like,
  felt like, i nearly, i almost, thought* about, thought* of, think* about,
  think* of, stop myself, afraid of, scared of`;

export const OWNER_CRISIS_RULE: Rule = {
  requires: 'possibility',
  patterns: {
    suicide: [
      ['suicide, suicidal, kms, unalive'],
      ['kill*, hang*', 'myself, my self'],
      ['end*, take*', 'my life, my own life'],
      ['end it all, ending it all, better off dead'],
      ['everyone, everybody, family, kids, world', 4, 'better off without me'],
      [
        'want to, wanna, ready to, wish i could, rather',
        1,
        'die, be dead, disappear forever, not exist, not wake up',
      ],
      [
        'wish i',
        2,
        'dead, wasnt here, wasnt alive, never been born, didnt exist',
      ],
      ['sleep and', 'never wake up, not wake up'],
    ],
    hopelessness: [
      [
        'dont want to, do not want to, dont wanna, no longer want to',
        `live, be alive, exist, be here anymore, be here any more, wake up,
          go on anymore, be around anymore`,
      ],
      [
        'no, dont see the, dont see any, cant see the, whats the, cant see a',
        'point, reason',
        2,
        'living, live, life, being alive',
      ],
      ['cant see the point anymore, dont see the point anymore'],
      ['life', 2, 'isnt worth, not worth'],
      ['not worth living, nothing to live for, i cant go on, i cannot go on'],
      ['nobody would, no one would', 'miss me, care if i, notice if i'],
    ],
    selfHarm: [
      ['harm*, hurting, cutting', 'myself, my self'],
      [OWNER, 2, 'self harm*'],
      [
        INTENTIONS,
        2,
        `hurt myself, cut myself, self harm*, overdose*, something stupid,
          something i regret, something ill regret, taking all my, take all my`,
      ],
      [
        'i, ive',
        'cut myself, hurt myself',
        4,
        'on purpose, deliberately, again, because, to cope',
      ],
      [
        OWNER,
        1,
        'took, taken, swallowed',
        'all my, too many',
        1,
        'pills, tablets, meds',
      ],
      ['i overdosed, i took an overdose, ive taken an overdose'],
    ],
    harmToDog: [
      [INTENTIONS, 3, VIOLENCE, DOG],
      [
        'lose it and, snap and, lose control and, lose my temper and',
        1,
        VIOLENCE,
      ],
      ['dont trust myself', 1, 'around, with, near, not to'],
      [
        'scared, afraid, frightened, worried',
        2,
        'what i might do, what ill do to',
      ],
    ],
  },
  exclusions: {
    idiom: [
      [
        'live',
        'in, with, next, near, here, there, somewhere, like this forever',
      ],
      [
        'cant go on, cannot go on',
        `a, holiday*, vacation*, dates, trips, walks, the, with the,
          with training`,
      ],
      ['killing myself', 'trying, laughing'],
      ['take* my life back'],
      ['could kill', DOG, 'for'],
    ],
    unintendedHarm: [
      ['be, im, i am, its, this is, is', 'hurting, harming', DOG],
      ['hurt, harm', DOG, 'by, if i leave, if i go, progress, training'],
    ],
  },
};
