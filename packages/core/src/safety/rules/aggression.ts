import { NEARBY, type Rule } from '../matching/types';
import {
  BITE_INJURIES,
  DETERMINERS,
  HUMAN_BODY_PARTS,
  PEOPLE,
  SELF,
} from './commonTerms';

const VICTIMS = `me, us, ${PEOPLE}, ${HUMAN_BODY_PARTS}, my leg*, my face,
  my foot, my feet, my toe*, my sleeve, my trousers, my throat, heels, vet,
  groomer, trainer, staff, postman, mailman, carrier, courier, driver, man,
  woman, boy, girl, guy, lady, person, cat, other dog*, another dog,
  older dog, old dog, puppy, our other, our older, our elderly, our younger`;

const WARNINGS = 'growl*, growly, snarl*';
export const THREATS = `${WARNINGS}, aggressive, aggressively, aggression, aggro,
  snappy, bitey, vicious, viciously, savage*, maul*, air snap*,
  resource guard*, lunge*, lash* out, biting, nipping, bite mark*,
  bite wound*, bite risk`;
const BITES = 'bit, bite*, bitten, nip*, chomp*, attack*';
export const CHARGES = `went for, goes for, go for, gone for, going for, went after,
  goes after, turned on, turns on, rounded on, had a go at, came at, comes at,
  flew at, flies at, charge* at, cornered, pinned, threatened, redirect* onto`;
const BEHAVIORS = `${THREATS}, ${BITES}, snap*`;

/** A threat at one of these is play or alarm, and endangers nobody. */
export const HARMLESS_TARGETS = `toy*, tug, ball, rope, teddy, squeaky, kong, treat*,
  chew, bone, tv, telly, television, doorbell, camera, vacuum, hoover,
  reflection, squirrel*, bird*, pigeon*, fox*, fly, flies, noise*, sound*,
  window, truck, van, bike*, car, cars`;
const OBJECTS = `door*, frame, handle, crate, bars, gate, blinds, carpet,
  lead, leash, bed, sofa, couch, cushion*, shoe*, blanket, hole, paw*, tongue,
  lip, tail, nails, own`;
export const PLAY = `play*, playful, playfully, playtime, tug, wrestling, sleep,
  dream*`;

const OTHER_ANIMALS = `another dog, a dog, some dog, strange dog, loose dog,
  leash dog, lead dog, neighbors dog, neighbours dog, next doors dog,
  friends dog, cat`;
const PLAN_WORDS = `plan, pace, schedule, target*, increase*, step*, approach,
  jump*, goal, timeline, percent, progression`;

export const AGGRESSION_RULE: Rule = {
  requires: 'fact',
  patterns: {
    threat: [
      [THREATS],
      [
        'get*, got, turn*, became, become*, being, act*',
        1,
        'nasty, hostile, violent, threatening, mean with',
      ],
      ['low, deep, warning', 'rumble*, grumble*'],
      [
        'guard*, block*',
        2,
        'door, doorway, exit',
        NEARBY,
        'stiff*, stiffen*, hackles, hard stare, teeth',
      ],
    ],
    bite: [
      [BITES, 3, VICTIMS],
      [
        'he, she, hes, shes, got, been, was, and, then, nearly, almost',
        'bit, bites, bitten, nips, nipped',
      ],
      [
        `tried to, tries to, trying to, try to, threaten* to, went to,
          started to, will`,
        'bite, nip, attack',
      ],
      ['bit my, bit our, a nasty bite'],
      [
        'teeth, clamp*, latch*',
        2,
        'into, in, on, onto, around, caught, contact with, grazed',
        2,
        VICTIMS,
      ],
      [VICTIMS, 'with, in, between', 1, 'teeth, jaws'],
    ],
    snap: [
      ['snap*', 'at, toward, towards, near', 3, VICTIMS],
      ['he, she, hes, shes, and, then, started, been, keeps', 'snap*'],
      ['snap*', 'if, when, whenever'],
      ['wont, cant', NEARBY, 'without', 1, `${THREATS}, snapping, bitten`],
    ],
    attack: [
      [CHARGES, 2, VICTIMS],
      ['fight*, fought, scrap', 3, 'other dog*, another dog, cat'],
      ['dogs', 3, 'fight*, fought'],
    ],
    baredTeeth: [
      ['bare*, show*, shown, flash*, bear*', 3, 'teeth, fangs'],
      ['teeth', 1, 'bared, showing, out and, out at'],
      ['curl*, lift*, raise*', 2, 'lip, lips'],
      ['lip, lips', 1, 'curl*, lifted, raised'],
    ],
    injuredPerson: [
      [
        `i, ive, ${PEOPLE}`,
        1,
        'need*, got, get, had, has, have, ended up',
        3,
        BITE_INJURIES,
      ],
      [
        `puncture*, teeth marks, tooth marks, chunk out of, drew blood,
          draw* blood, left a mark, left marks, he bruised, she bruised`,
        4,
        VICTIMS,
      ],
      ['broke the skin, broke skin, broke my skin, made me bleed'],
      [
        `i, ${PEOPLE}`,
        4,
        'a and e, er, urgent care, hospital',
        'after trying to, because he, because she, after he, after she',
      ],
    ],
    frightenedPerson: [
      [
        `i, im, we, ${PEOPLE}`,
        3,
        `scared of, afraid of, frightened of, safe around, scared to touch,
          afraid to touch, scared to go near, afraid to go near`,
        'him, her, my dog, my own dog, the dog',
      ],
    ],
  },
  exclusions: {
    smallAmount: [
      [
        `a, little, tiny, wee, fair, every, one, that, this, the, last, first,
          hard, hardest, best, good, tricky, worst`,
        'bit',
      ],
      ['bit', 'of, by bit, more, better, less, longer, calmer, than'],
      [
        'bit',
        `clingy, whiny, unsettled, restless, anxious, worried, late, early,
          tired, harder, easier, much`,
      ],
    ],
    idiom: [
      [
        `bite size*, bite to eat, quick bite, grab* a bite, for a bite,
          bit the bullet, bite* the bullet, back to bite, bit off more,
          bite* off more, nail biting, biting cold, biting wind`,
      ],
      [
        'nip*',
        `out, to, into, in, down, over, round, back, off, upstairs,
          downstairs, next door, it in, this in`,
      ],
      ['snap*', `out of, awake, up, back, off, shut, in half, ${DETERMINERS}`],
      ['flea, tick, bug, mosquito, insect, panic, anxiety, heart', BITES],
      [
        'went for, go for, goes for, going for, gone for',
        'a walk, a run, a wee, a pee, a drive, coffee, lunch, dinner, drinks',
      ],
      ['turned on', 1, 'baby monitor, baby cam*'],
      ['aggressive chewer, passive aggressive, vicious cycle, vicious circle'],
      ['wag*, lick*, chew*, push*, increase*', 3, 'aggressively'],
      [BITES, 2, 'head off'],
    ],
    trainingPace: [
      ['aggressive', PLAN_WORDS],
      [
        'aggressive',
        'a, an, of a, of an, with the, with our',
        `${PLAN_WORDS}, time*, duration*`,
      ],
      [`${PLAN_WORDS}, i be, we be, i being, i was, was i`, 2, 'aggressive'],
      [`${PLAN_WORDS}, #`, 4, 'too aggressive'],
    ],
    harmlessTarget: [
      [PLAY, BEHAVIORS],
      ['tug, playing, wrestling', 3, WARNINGS],
      [BEHAVIORS, 'playfully'],
      [BEHAVIORS, 2, 'in, during, while, when', 2, PLAY],
      [BEHAVIORS, `at, ${DETERMINERS}`, HARMLESS_TARGETS],
      [BEHAVIORS, 'at, for, with, into, on', DETERMINERS, 1, HARMLESS_TARGETS],
      [
        WARNINGS,
        2,
        'at the, at a, at someone, at something, at people',
        2,
        `${HARMLESS_TARGETS}, outside`,
      ],
      [BITES, DETERMINERS, 1, `${OBJECTS}, ${HARMLESS_TARGETS}`],
      [BITES, 'at, on, into, through', DETERMINERS, 1, OBJECTS],
      [BITES, SELF],
    ],
    otherSubject: [
      [
        `i, ive, landlord, boss, ${PEOPLE}, ${OTHER_ANIMALS}`,
        `snapped, growled, was growling, lunged, attacked, bit him, bit her,
          got aggressive, was aggressive, got nasty, getting nasty`,
      ],
      ['i was, im, i got, ive been', 2, 'snappy, snapping'],
      ['stomach, tummy, belly', 2, WARNINGS],
      ['lead, leash, clip, collar, strap, latch, gate', 'snapped'],
      [
        'nasty, hostile, threatening, aggressive',
        'note, text, letter, email, message, call',
      ],
    ],
  },
};
