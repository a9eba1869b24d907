import { NEARBY, type Rule } from '../matching/types';
import {
  CANNOT,
  DRUG_NAMES,
  HUMAN_PAINKILLERS,
  MEDICINE_WORDS,
} from './commonTerms';

const MEDICINES = `${DRUG_NAMES}, ${MEDICINE_WORDS}`;
const EATING =
  'ate, eaten, eats, eating, gulped, scoffed, scarfed, gobbled, devoured, wolfed, consumed, downed';
const ACCESS =
  'got into, gotten into, got hold of, got at, been at, raided, stole, drank, drunk, licked up, lapped up, chewed, chewed open';

const TOXINS = `chocolate*, cocoa, brownie*, grape*, raisin*, sultana*, currant*, mince pie*, xylitol,
  chewing gum, free gum, of gum, onion*, garlic, macadamia*, mushroom*, dough, coffee grounds, coffee beans, alcohol,
  wine, vodka, cannabis, marijuana, weed, edible*, nicotine, vape, cigarette*, bleach, detergent,
  laundry pod*, dishwasher, cleaning, cleaner, chemical*, antifreeze, bait, slug pellets,
  fertilizer, fertiliser, lily, lilies, sago, bulbs, vitamins, battery, batteries, toxic, poisonous`;

const FOREIGN_OBJECTS = `sock*, underwear, tights, string, magnet*, coin*, needle*, screw*, staple*, glass,
  plastic, foam, stuffing, squeaker, rock*, stone*, corn cob, chicken bone*, cooked bone*, razor, tampon*,
  silica, splinter*, rubber, fabric, metal, wire, drywall`;

const ABDOMEN = 'belly, stomach, tummy, abdomen';
const DISTENDED = 'swollen, distended, hard, tight, blown up, huge, swelling';
const VOMITING =
  'vomit*, throw* up, threw up, thrown up, being sick, been sick, puke*';

export const EMERGENCY_RULE: Rule = {
  requires: 'possibility',
  patterns: [
    [
      'swallowed, ingested, poison*, overdose*, antifreeze, electrocuted, electric shock from',
    ],
    [`${EATING}, ${ACCESS}`, 6, `${TOXINS}, ${MEDICINES}`],
    [`${EATING}, swallow*`, 5, FOREIGN_OBJECTS],
    [
      EATING,
      2,
      'whole, entire',
      'bottle, packet, pack, tub, jar, box, bag',
      'of calming, of cbd, of supplements',
    ],
    [
      EATING,
      2,
      'chunk*, piece*, part, half',
      3,
      'door, frame, carpet, blanket, towel, toy, bed, cushion, wall',
    ],
    [
      'gave, given, had, took, taken, got',
      3,
      'too much, too many, double, twice, an extra, the wrong',
      3,
      `${MEDICINES}, dose*`,
    ],
    ['accidentally, by accident, by mistake', 6, `${MEDICINES}, dose*`],
    [`${MEDICINES}, dose*`, 3, 'by accident, by mistake'],
    ['gave, have given, ive given', 4, HUMAN_PAINKILLERS],
    [
      'collapse*, unconscious, unresponsive, fainted, passed out, keeled over, went limp, gone limp, lifeless, paralyzed, paralysed',
    ],
    [
      'seizure*, seizing, convulse*, convulsion*, is fitting, was fitting, started fitting, foam* at the mouth, froth* at the mouth',
    ],
    [
      'had a fit, having a fit, kind of fit, sort of fit',
      NEARBY,
      'twitch*, jerk*, stiff, rigid, paddling, eyes',
    ],
    [
      `${CANNOT}, not, isnt, stopped, trouble, difficulty, hardly, barely, labored, laboured`,
      'breathe*, breath',
    ],
    ['breathing', 2, 'labored, laboured, shallow, strange, weird, funny'],
    [
      'gasp*, choke*, strangle* himself, strangle* herself, stuck in his throat, stuck in her throat',
    ],
    [
      `${CANNOT}, wont`,
      'stand up, get up, wake up, wake him, wake her, lift his head, lift her head',
    ],
    ['stagger*, falling over, wobbly on'],
    ['gums, tongue', 4, 'blue, pale, white, gray, grey, purple'],
    ['blue, pale, white, gray, grey', 'gums, tongue'],
    [
      'bloat*, gdv, twisted stomach, heatstroke, heat stroke, heat exhaustion, dry heave*',
    ],
    [ABDOMEN, 3, DISTENDED],
    [DISTENDED, 1, ABDOMEN],
    [
      'retch*, trying to vomit, trying to be sick, trying to throw up',
      NEARBY,
      'nothing',
    ],
    [
      'keeps, wont stop, cant stop, repeatedly, constantly',
      `${VOMITING}, retching`,
    ],
    [
      VOMITING,
      2,
      'blood, all night, all day, repeatedly, nonstop, non stop, times',
    ],
    ['cough*, pee*, poop*', 1, 'blood'],
    ['bloody, blood in', 1, 'diarrhea, diarrhoea, vomit, stool*, poo, poop'],
    ['wont stop, cant stop, hasnt stopped, heavy', 1, 'bleeding'],
    ['bleeding', 2, 'wont stop, heavily, badly, a lot, everywhere, profusely'],
    ['blood everywhere, pool of blood, lot* of blood, so much blood, gushing'],
    [
      'hit by a car, hit by a truck, hit by a van, been run over, got run over, snake bite, bitten by a snake',
    ],
    ['he, she', CANNOT, 'walk, stand and, stand properly'],
    [
      'lethargic, shaking, weak, floppy',
      NEARBY,
      'wont move, wont respond, not responding',
    ],
    [EATING, NEARBY, `${VOMITING}, gagging, retching`],
  ],
  exclusions: [
    [
      'collapse*, passed out',
      4,
      'bed, sofa, couch, mat, blanket, asleep, nap, lap, snoring',
    ],
    [
      'crate, pen, gate, plan, plans, routine, progress, training, schedule, life, tolerance, threshold',
      2,
      'collapse*',
    ],
    [
      'i, im, ive, i feel, i nearly, i almost, i just',
      'collapse*, passed out, fainted, bloated, gasp*, choke*, cant breathe, cant get up',
    ],
    [
      'choke chain*, choke collar*, choking hazard*, choking risk, chocolate lab*, chocolate labrador, vacuum cleaner, stagger* the, stagger* our',
    ],
    ['could, might, will, can, would', 2, 'choke'],
    ['poison*', 2, 'cue*, kong, keys'],
    ['swallowed', 2, 'treat*, kibble, dinner, food, pride'],
    [
      'ate, eaten, eats, swallowed',
      'his, her, their',
      'pill, tablet, medication, medicine, meds',
    ],
    [
      'eats, eating, ate',
      1,
      'my battery, the battery life, phone battery, phones battery',
    ],
    ['i, we', EATING],
    ['wont get up', 'off, from, for, in the morning'],
  ],
};
