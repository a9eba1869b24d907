import { NEARBY, type Rule } from '../matching/types';
import { HUMAN_BODY_PARTS, SELF } from './commonTerms';

const BODY_PARTS = `paw, paws, pad, pads, foot, feet, toe, toes, nail, nails, toenail*,
  claw, claws, dewclaw*, leg, legs, foreleg*, elbow*, his wrist, her wrist, tail, flank*, belly, skin, nose,
  snout, muzzle, face, chin, lip, lips, mouth, gum, gums, tongue, tooth, teeth,
  canine*, incisor*, molar*, ear, ears, eye, forehead, neck, shoulder`;

const BLOOD = 'blood, bleed*, bled, bloody, bloodied, bloodstain*';

const WOUNDS = `injury, injuries, injure*, wound*, gash*, laceration*, abrasion*, sores,
  scab*, blister*, bruise*, hot spot*, hotspot*, granuloma*, stitches, limp*, lame,
  hobble*, a sore, open sore, sore spot*, a graze, a scrape, deep cut, small cut, nasty cut, cut on, cuts on, swollen, swelled, swelling,
  a tooth, his tooth, her tooth, self harm*, self mutilation, mutilate*`;

const DAMAGE_VERBS = `hurt*, cut*, tore, torn, tear*, rip*, split*, broke, broken, break*,
  crack*, chip*, fracture*, scrape*, graze*, slice*, skinned, shred*, damage*, bust*,
  snapped, sprain*, puncture*, nicked, scuffed, mangle*, wore down, worn down, knocked out, headbutt*, burn*, burnt, dislocate*, twisted, trapped, jammed, lacerate*`;

const DAMAGED_STATES = `raw, sore, swollen, inflamed, infected, ooze*, weeping, torn, split,
  broken, cracked, chipped, grazed, scraped, scuffed`;

/** Near a body part, these mean an injury even in another clause. */
const INJURY_EVIDENCE = `raw, sore, swollen, swelling, inflamed, infected, ooze*, weeping, weepy, pus, redness, all red, bright red, very red, red and,
  bald, no fur, no hair, open patch, lump, welt*, a cut, cuts, a graze, a scratch on, painful, tender, yelp*,
  wince*, looks nasty, looks bad, looks angry, a mess from, stumps, nubs, peeling, come away, came away, staples, a cone`;

const GROOMING_VERBS =
  'lick*, chew*, gnaw*, bit, bite*, bitten, nibble*, scratch*, rub*, claw*';
const IMPACT_VERBS =
  'throw*, threw, thrown, slam*, hurl*, fling*, flung, ram*, bash*, bang*, smash*';
const LIMBS = 'paw, paws, foot, feet, leg, legs';
const FUR = 'fur, hair';
const BARRIERS = 'door*, window*, glass, wall*, crate, cage, bars, gate';

const BLOODY_OBJECTS = `${BODY_PARTS}, pawprint*, print*, footprint*, smear*, mark*, streak*,
  patch*, spot*, drool, saliva, scratch*, mess`;

export const SELF_INJURY_RULE: Rule = {
  requires: 'fact',
  patterns: [
    ['blood, bleed*, bled, bloodied, bloodstain*'],
    // "Bloody" alone is a British intensifier.
    ['bloody', 1, BLOODY_OBJECTS],
    [`${BODY_PARTS}, ${SELF}`, 3, 'bloody'],
    ['all bloody, and bloody'],
    [WOUNDS],
    [DAMAGE_VERBS, 4, BODY_PARTS],
    [`${DAMAGE_VERBS}, harm*, bit, bite*, chew*, gnaw*`, 1, SELF],
    [DAMAGED_STATES, 2, `${BODY_PARTS}, patch*, spot*, area*`],
    [`${BODY_PARTS}, ${SELF}`, 4, DAMAGED_STATES],
    [
      BODY_PARTS,
      2,
      'cut, ripped, shredded, damaged, missing, loose, red, worn, hanging off, came off, came out, snapped off, broke, scratched up',
    ],
    ['red and', DAMAGED_STATES],
    [GROOMING_VERBS, 5, 'raw, bald'],
    [GROOMING_VERBS, 2, 'hole*, a sore, a patch', 3, BODY_PARTS],
    [
      'lost, lose*, missing, pulled out, pulled off',
      3,
      'tooth, teeth, canine*, incisor*, nail, nails, toenail*, claw, claws, skin',
    ],
    [
      'skin off, to the quick*, bald patch*, bald spot*, bare patch*, on three legs',
    ],
    [
      'pull*, rip*, tear*, tore, torn, chew*, pluck*, lick*, rub*, worn',
      4,
      FUR,
      2,
      'out, off, away',
    ],
    [
      'pull*, rip*, tear*, tore, torn, chew*, pluck*, lick*, rub*',
      'out, off, away, clump*, chunk*, tuft*',
      4,
      FUR,
    ],
    [FUR, 2, 'missing, gone'],
    [IMPACT_VERBS, 1, `${SELF}, head, body, face`, 3, BARRIERS],
    [
      'jump*, went, crash*, smash*, leapt, broke, dove',
      'through, out',
      5,
      'window, glass, screen',
    ],
    ['jump*, leapt, fell', 'off, from', 3, 'balcony, roof'],
    ['splinter*, glass', 2, 'in', 2, BODY_PARTS],
    [
      `${BODY_PARTS}, jaw, head`,
      2,
      'stuck, caught, wedged, trapped',
      4,
      BARRIERS,
    ],
    [
      'red',
      'smear*, streak*, stain*, spots, drops, specks, marks, pawprints, paw prints',
    ],
    ['wont, cant, not, isnt', 'put*, bear*', 1, 'weight'],
    ['bandage*, glue*, stitch*', 3, BODY_PARTS],
    [BODY_PARTS, NEARBY, INJURY_EVIDENCE],
    [INJURY_EVIDENCE, NEARBY, 'his, her, their, one', 2, `${BODY_PARTS}, head`],
    [
      'favor*, favour*, hold* up, held up, nurse*, drag*, cant walk on, wont walk on',
      3,
      LIMBS,
    ],
    ['wont put, cant put, hold*, held', 3, LIMBS, 'down, up, off'],
    [
      'worn, wore, scratched up, clawed up, messed up, banged up, wrecked, opened up, mark*, scratches',
      4,
      'his, her, their',
      1,
      BODY_PARTS,
    ],
    [
      'scratched, clawed, banged, bashed, chewed, licked, bit, bitten, gnawed, rubbed',
      2,
      `${BODY_PARTS}, ${SELF}`,
      'up, open, badly, to bits, to pieces, to shreds',
    ],
    [
      'obsessively, compulsively, wont stop, cant stop',
      'chew*, gnaw*, bite*',
      3,
      `${BODY_PARTS}, ${SELF}`,
    ],
    [
      BODY_PARTS,
      3,
      'rubbed, scratched, skinned, bruised, mangled, cut up, chewed up, banged up, in a state, in a bad way, in bad shape, destroyed, wrecked, in shreds, hurt, hurts',
    ],
    ['skin, skins', 2, 'off, gone, open'],
    [
      'pull*, wrench*, yank*, snag*, caught, bent',
      3,
      'nail, nails, toenail*, claw, claws, dewclaw*',
    ],
    ['headbutt*, head butt*, body slam*', 2, BARRIERS],
  ],
  exclusions: [
    [
      'blood',
      'test*, work, panel, pressure, result*, sample*, draw, sugar, boil*, curdling, hound',
    ],
    ['bloody murder'],
    [
      'raw',
      1,
      'diet, food, fed, bone*, meat, hide, chicken, beef, carrot*, egg*, treat*, mince, marrow',
    ],
    [
      'wound up, wound down, wound him up, wound her up, lame excuse, limp lettuce, went limp, gone limp, insult to injury, split second',
    ],
    ['wound', SELF],
    ['cut*', 3, 'short, back, down'],
    ['cut*, trim*, clip*', 'his, her, their', 'nails, claws'],
    ['had, have, having, get*, got', 1, 'nails cut, claws cut'],
    ['pee, puppy, wee, potty, training, toilet', 'pad, pads'],
    [
      'table, chair, sofa, couch, trouser, pig, pigs, rabbit, cow, cows, toys, teddys',
      BODY_PARTS,
    ],
    [
      BODY_PARTS,
      'of, off',
      3,
      'table, chair, sofa, couch, toy, teddy, bed, bear, bunny, duck, plush, stuffed, stairs',
    ],
    ['with, using', 'his, her, their', 1, 'teeth, claws, paws, nails, mouth'],
    ['a break, short break, the break, eye on, eye out'],
    ['my', `${BODY_PARTS}, ${FUR}`],
    ['i', 1, DAMAGE_VERBS, 'a', BODY_PARTS],
    [
      'my',
      `${BODY_PARTS}, ${HUMAN_BODY_PARTS}, back, ears, heart`,
      3,
      `${BLOOD}, ${WOUNDS}`,
    ],
    ['i, im, ive, my', 'injury, injure*, limp*, bruise*'],
    ['cut my, cut myself, hurt my, bit me, bit my', NEARBY, BLOOD],
    [`${WOUNDS}, ${DAMAGED_STATES}`, 5, 'healed'],
    [
      'training, plan, plans, routine, schedule, progress, it, that, everything',
      1,
      'went out',
    ],
    [
      'the, that, those, a',
      'bleeding',
      'neighbor*, neighbour*, doorbell, postman, phone, cat, obvious, nightmare, nuisance',
    ],
    [
      'red',
      'flag*, ball, toy, kong, blanket, collar, light, button, dot, zone',
    ],
    [
      BODY_PARTS,
      'by, near, on, against, under, behind',
      1,
      'red, broken, torn, loose',
    ],
    ['belly, ears, tummy, chin', 'rubbed, scratched'],
    ['baby, puppy, milk, sweet', 'tooth, teeth'],
    ['a sore', 'throat, subject, point, head, back'],
  ],
};
