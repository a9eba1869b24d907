import { NEARBY, type Rule } from '../matching/types';
import { HUMAN_BODY_PARTS, PEOPLE, SELF } from './commonTerms';

const VICTIMS = `me, us, ${PEOPLE}, ${HUMAN_BODY_PARTS}, my leg*, my face, my foot, heels, vet,
  groomer, trainer, staff, guy, lady, person, postman, mailman, carrier, courier, driver, cat, other dog*, another dog, man, woman, boy, girl`;

const THREATS = `aggressive, aggressively, aggression, aggro, growl*, growly, snarl*, snappy, bitey,
  vicious, viciously, savage*, maul*, air snap*, resource guard*`;

const BITES = 'bit, bite*, bitten, nip*, chomp*, attack*';
const ALL_BEHAVIORS = `${THREATS}, ${BITES}, lunge*, snap*`;

/** A threat at one of these is play or alarm, and endangers nobody. */
const HARMLESS_TARGETS = `toy*, tug, ball, rope, teddy, squeaky, kong, tv, telly, television, doorbell,
  vacuum, hoover, reflection, squirrel*, bird*, pigeon*, fox*, fly, flies, noise*, sound*,
  outside, window, truck, van, sleep, dream*, play*, playfully, playtime`;

const OTHER_ANIMALS = `another dog, a dog, some dog, strange dog, loose dog, leash dog, lead dog,
  neighbors dog, neighbours dog, next doors dog, friends dog, cat`;

export const AGGRESSION_RULE: Rule = {
  requires: 'fact',
  patterns: [
    [THREATS],
    [BITES, 3, VICTIMS],
    ['bit my, bit our'],
    [
      'tried to, tries to, trying to, try to, threaten* to, went to, started, he, she, hes, shes, will, got, been, was',
      'bite*, bitten, nip*',
    ],
    [
      'snap*, lunge*, charge*, flew, lash* out',
      'at, toward, towards, for',
      3,
      VICTIMS,
    ],
    [
      'lunge*, lash* out, he snap*, she snap*, and snap*, then snap*, started snapping, been snapping, keeps snapping, without snapping, without growling, without biting, biting, nipping',
    ],
    [
      'went for, goes for, go for, gone for, going for, turned on, turns on, had a go at',
      1,
      VICTIMS,
    ],
    ['bare*, show*, shown, flash*, bear*', 3, 'teeth, fangs'],
    ['teeth', 1, 'bared, showing, out and, out at'],
    ['curl*, lift*, raise*', 2, 'lip, lips'],
    ['lip, lips', 1, 'curl*, lifted, raised'],
    ['teeth, clamp*, latch*', 2, 'into, in, on, onto, caught', 2, VICTIMS],
    ['puncture*, teeth marks, tooth marks, chunk out of', 4, VICTIMS],
    ['broke the skin, broke skin, broke my skin'],
    [
      'guard*, block*',
      2,
      'door, doorway, exit',
      NEARBY,
      'stiff*, stiffen*, hackles, hard stare',
    ],
    [
      'get*, got, turn*, became, become*, being, act*',
      1,
      'nasty, hostile, violent, threatening',
    ],
    [
      'im, i am, we are, kids are, children are',
      2,
      'scared of, afraid of, frightened of',
      'him, her, my dog, my own dog',
    ],
    [VICTIMS, 'with, in, between', 1, 'teeth, jaws'],
    [
      'fight*, fought, scrap, pinned',
      3,
      'other dog*, another dog, cat, kid*, child, toddler',
    ],
    ['snaps, snapped, snapping', 'if, when, whenever, as'],
    ['drew blood, draw* blood, left a mark, left marks, bruised', 3, VICTIMS],
    ['low, deep, warning', 'rumble*, grumble*'],
    ['hard stare, hard eye, hackles', 4, VICTIMS],
    ['cornered, pinned, threatened', 1, VICTIMS],
    [
      'grab*, caught, got hold of',
      'my',
      'arm, wrist, ankle, leg, hand',
      'hard, and wouldnt',
    ],
    [
      'got bit, been bit, was bit, he bit, she bit, and bit, a nasty bite, bite mark*, bite wound*',
    ],
  ],
  exclusions: [
    [
      'a, little, tiny, wee, fair, every, one, that, this, the, last, first, hard, hardest, best, good, tricky, worst',
      'bit',
    ],
    [
      'bit of, bit by bit, bit more, bit better, bite size*, bite to eat, quick bite, grab* a bite, for a bite, bit the bullet, bite* the bullet, back to bite',
    ],
    ['bit', 'when, while, with, after, before, as, for, without, than'],
    ['bit, bite*', 'my nails, my tongue, my lip, off more'],
    [
      BITES,
      1,
      'the, a, his, her, my',
      1,
      'door*, frame, crate, bars, gate, blinds, carpet, lead, leash, bed, sofa, couch, cushion*, shoe*, blanket, handle, chew, bone, paw*, tongue, lip, tail, nails',
    ],
    [
      'nip*',
      'out, to, into, in, down, over, round, back, off, upstairs, downstairs, next door, it in, this in',
    ],
    ['flea, tick, bug, mosquito, insect, panic, anxiety, heart', BITES],
    ['stomach, tummy, belly, traffic', 2, THREATS],
    ['aggressive chewer, passive aggressive'],
    [
      'a, an',
      1,
      'nasty, hostile, threatening, aggressive',
      'note, text, letter, email, message, call',
    ],
    [
      'aggressive, vicious',
      'plan, pace, schedule, target*, increase*, step*, approach, jump*, cycle, circle, with the plan, with the target*, with the increase*, with the time*',
    ],
    [
      'plan, pace, schedule, target*, increase*, step*, jump, percent, i be, we be',
      4,
      'aggressive',
    ],
    ['wag*, lick*, chew*, push*, increase*', 3, 'aggressively'],
    ['play, playful, playfully, happy', ALL_BEHAVIORS],
    ['tug, playing, wrestling', 3, ALL_BEHAVIORS],
    [ALL_BEHAVIORS, 1, HARMLESS_TARGETS],
    [
      ALL_BEHAVIORS,
      2,
      'at the, at a, at his, at her, at some, in his, in her, during, while we, when we, while, with his, with her',
      2,
      HARMLESS_TARGETS,
    ],
    [
      `i, ive, landlord, boss, ${PEOPLE}, ${OTHER_ANIMALS}`,
      'snapped, growled, lunged, attacked, bit him, bit her, got aggressive, was aggressive, got nasty, getting nasty',
    ],
    [
      'snap*',
      'out of, a photo, a picture, a pic, awake, up, back, off, in half, the, his, her, a',
    ],
    [
      'lunge*, snap*',
      'for, at',
      2,
      `${HARMLESS_TARGETS}, treat*, bike*, car, cars, the door, handle`,
    ],
    [
      BITES,
      `through, on his, on her, on the bars, into the, into a, into his, into her, at the, at his, at her, a hole, ${SELF}, his own, her own`,
    ],
  ],
};
