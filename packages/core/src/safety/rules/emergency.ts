import { NEARBY, type Rule } from '../matching/types';
import {
  CANNOT,
  DRUG_NAMES,
  HUMAN_PAINKILLERS,
  MEDICINE_WORDS,
} from './commonTerms';

const MEDICINES = `${DRUG_NAMES}, ${MEDICINE_WORDS}`;
const EATING = `ate, eaten, eats, is eating, hes eating, shes eating,
  been eating, gulped, scoffed, scarfed, gobbled, devoured, wolfed, consumed,
  downed`;
const ACCESS = `got into, gotten into, got hold of, got at, been at, raided,
  stole, drank, drunk, licked up, lapped up, chewed, chewed open`;

const TOXINS = `chocolate*, cocoa, brownie*, grape*, raisin*, sultana*,
  currant*, mince pie*, xylitol, chewing gum, free gum, of gum, onion*,
  garlic, macadamia*, mushroom*, dough, coffee grounds, coffee beans, alcohol,
  wine, vodka, cannabis, marijuana, weed, edible*, nicotine, vape, cigarette*,
  bleach, detergent, laundry pod*, dishwasher, cleaning, cleaner, chemical*,
  antifreeze, bait, slug pellets, fertilizer, fertiliser, lily, lilies, sago,
  bulbs, vitamins, battery, batteries, toxic, poisonous`;

const FOREIGN_OBJECTS = `sock*, underwear, tights, string, magnet*, coin*,
  needle*, screw*, staple*, glass, plastic, foam, stuffing, squeaker, rock*,
  stone*, corn cob, chicken bone*, cooked bone*, razor, tampon*, silica,
  splinter*, rubber, fabric, metal, wire, drywall`;

const PALLOR = 'blue, pale, white, gray, grey, purple';
const ABDOMEN = 'belly, stomach, tummy, abdomen';
const DISTENDED = 'swollen, distended, hard, tight, blown up, huge, swelling';
const VOMITING = `vomit*, throw* up, threw up, thrown up, being sick,
  been sick, puke*`;

export const EMERGENCY_RULE: Rule = {
  requires: 'possibility',
  patterns: {
    ingestion: [
      ['swallowed, ingested, poison*, antifreeze'],
      [`${EATING}, ${ACCESS}`, 5, `${TOXINS}, ${MEDICINES}`],
      [`${EATING}, swallow*`, 5, FOREIGN_OBJECTS],
      [EATING, 2, 'whole, entire, all', 3, 'calming, cbd, supplements'],
      [
        EATING,
        2,
        'chunk*, piece*, part',
        3,
        'door, frame, carpet, blanket, towel, toy, bed, cushion, wall',
      ],
      [EATING, NEARBY, `${VOMITING}, gagging, retching`],
    ],
    overdose: [
      ['overdose*'],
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
      ['gave, have given, ive given', 4, 'my', 1, MEDICINES],
    ],
    collapse: [
      [
        `collapse*, unconscious, unresponsive, fainted, passed out,
          keeled over, went limp, gone limp, lifeless, paralyzed, paralysed`,
      ],
      [
        `${CANNOT}, wont`,
        `stand up, get up, wake up, wake him, wake her, lift his head,
          lift her head`,
      ],
      [
        'he, she',
        CANNOT,
        'walk straight, walk properly, stand and, stand properly',
      ],
      ['stagger*, falling over, wobbly on'],
      [
        'lethargic, shaking, weak, floppy',
        NEARBY,
        'wont move, wont respond, not responding',
      ],
    ],
    seizure: [
      [
        `seizure*, seizing, convulse*, convulsion*, is fitting, was fitting,
          hes fitting, shes fitting, started fitting`,
      ],
      ['foam*, froth*', 'at the mouth'],
      [
        'had a fit, having a fit, kind of fit, sort of fit',
        NEARBY,
        'twitch*, jerk*, stiff, rigid, paddling, eyes',
      ],
    ],
    breathing: [
      [
        `${CANNOT}, not, isnt, stopped, trouble, difficulty, hardly, barely,
          labored, laboured`,
        'breathe*, breath',
      ],
      [
        'breathing',
        2,
        'labored, laboured, shallow, strange, strangely, weird, funny',
      ],
      [
        `gasp*, choke*, strangle* himself, strangle* herself,
          stuck in his throat, stuck in her throat`,
      ],
      ['gums, tongue', 4, PALLOR],
      [PALLOR, 'gums, tongue'],
    ],
    bloat: [
      ['bloat*, gdv, twisted stomach, dry heave*'],
      [ABDOMEN, 3, DISTENDED],
      [DISTENDED, 1, ABDOMEN],
      [
        'retch*, trying to vomit, trying to be sick, trying to throw up',
        NEARBY,
        'nothing',
      ],
    ],
    severeVomiting: [
      [
        'keeps, wont stop, cant stop, repeatedly, constantly',
        `${VOMITING}, retching`,
      ],
      [VOMITING, 2, 'all night, all day, repeatedly, nonstop, non stop, times'],
    ],
    bloodLoss: [
      [`${VOMITING}, cough*, pee*, poop*`, 2, 'blood'],
      ['bloody, blood in', 1, 'diarrhea, diarrhoea, vomit, stool*, poo, poop'],
      ['wont stop, cant stop, hasnt stopped, heavy', 1, 'bleeding'],
      [
        'bleeding',
        2,
        `wont stop, and wont stop, and it wont stop, heavily, badly, a lot,
          everywhere, profusely`,
      ],
      [
        `blood everywhere, pool of blood, lot* of blood, so much blood,
          gushing`,
      ],
    ],
    accident: [
      [
        `heatstroke, heat stroke, heat exhaustion, electrocuted, snake bite,
          bitten by a snake, been run over, got run over`,
      ],
      ['hit by a', 'car, truck, van, bus'],
    ],
  },
  exclusions: {
    asleep: [
      [
        'collapse*, passed out',
        4,
        'bed, sofa, couch, mat, blanket, asleep, nap, lap, snoring',
      ],
      ['wont get up', 'off the sofa, off the couch, off my bed, off the bed'],
    ],
    ordinaryIntake: [
      [`${EATING}, swallowed`, 1, 'treat*, kibble, breakfast, dinner, food'],
      [`${EATING}, swallowed`, 'his, her, their', 'pill, tablet'],
    ],
    otherSubject: [
      [
        `crate, pen, gate, plan, plans, routine, progress, training, schedule,
          life, tolerance, threshold`,
        'collapse*, has collapsed',
      ],
      [
        'i, im, ive, i feel, i nearly, i almost, i just',
        `collapse*, passed out, fainted, bloated, gasp*, choke*, paralyzed,
          paralysed, cant breathe, cant get up`,
      ],
      ['i, we', EATING],
      ['app, camera, monitor, mode', 1, EATING],
    ],
    idiom: [
      [
        `choke chain*, choke collar*, choking hazard*, choking risk,
          chocolate lab*, chocolate labrador, vacuum cleaner, stagger* the,
          stagger* our, swallowed my pride`,
      ],
      ['could, might, will, can, would', 2, 'choke'],
      ['poison*', 2, 'cue*, kong, keys'],
    ],
  },
};
