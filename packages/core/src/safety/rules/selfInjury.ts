import { NEARBY, type Rule } from '../matching/types';
import { BITE_INJURIES, HUMAN_BODY_PARTS, PEOPLE, SELF } from './commonTerms';

const LIMBS = 'paw, paws, foot, feet, leg, legs, foreleg*';
const NAILS = 'nail, nails, toenail*, claw, claws, dewclaw*';
export const TEETH = 'tooth, teeth, canine*, incisor*, molar*, fang';
export const BODY_PARTS = `${LIMBS}, ${NAILS}, ${TEETH}, pad, pads, toe, toes,
  elbow*, his wrist, her wrist, tail, flank*, belly, skin, nose, snout,
  muzzle, face, chin, lip, lips, mouth, jaw, gum, gums, tongue, ear, ears,
  eye, forehead, neck, shoulder, his wrists, her wrists, skins, hock*,
  armpit*, his chest, her chest, his hip, her hip`;
export const FUR = 'fur, furs, hair, hairs';
const POSSESSIVES = 'his, her, their';

export const BLOOD = 'blood, bleed*, bled, bloodied, bloodstain*';
export const TRACES = `smear*, streak*, stain*, spots, drops, specks, marks,
  spatter*, splatter*, smudge*, flecks, drips, trail, prints, pawprint*,
  footprint*, drool, saliva, foam, froth`;
export const WOUNDS = `injury, injuries, injure*, wound*, gash*, laceration*,
  abrasion*, scab*, blister*, bruise*, sores, a sore, open sore, sore spot*,
  hot spot*, hotspot*, granuloma*, a graze, a scrape, deep cut, small cut,
  nasty cut, cut on, cuts on, swollen, swelled, swelling, stitches, fat lip,
  black eye, carpet burn*, rug burn*, friction burn*, a tooth, his tooth,
  her tooth, self harm*, self mutilation, mutilate*, scabby, lesion*,
  abscess*, ulcer*`;

export const DAMAGE_VERBS = `hurt*, cut*, tore, torn, tear*, rip*, split*, broke,
  broken, break*, crack*, chip*, fracture*, scrape*, graze*, slice*, skinned,
  shred*, damage*, bust*, snapped, sprain*, puncture*, nicked, scuffed,
  mangle*, lacerate*, burn*, burnt, dislocate*, twisted, trapped, jammed,
  wore down, worn down, knocked out, scratched up, messed up, banged up`;
export const DAMAGED_STATES = `raw, sore, inflamed, infected, ooze*, weeping, torn,
  split, broken, cracked, chipped, grazed, scraped, scuffed`;
/** These describe an injury only directly after a body part. */
const DAMAGED_PREDICATES = `cut, ripped, shredded, damaged, missing, loose,
  red, worn, broke, rubbed, skinned, mangled, destroyed, wrecked, hurt, hurts,
  hanging off, came off, came out, snapped, scratched up, chewed up,
  banged up, in a state, in a bad way, in bad shape, in shreds, ground down,
  angry, irritated, bare, open and, a mess, tattered, frayed, ragged`;
/** Near a body part, these mean an injury even in another clause. */
const INJURY_EVIDENCE = `raw, sore, inflamed, infected, ooze*, weeping, weepy,
  pus, redness, all red, bright red, very red, red and, bald, no fur, no hair,
  open patch, lump, welt*, a cut, cuts, painful, tender, yelp*, wince*,
  flinch*, looks nasty, looks bad, looks angry, a mess from, stumps, nubs,
  peeling, come away, came away, staples, a cone, antibiotics`;

export const GROOMING_VERBS = `lick*, chew*, gnaw*, bit, bite*, bitten, nibble*,
  scratch*, rub*, claw*`;
const PLUCKING_VERBS = `pull*, rip*, tear*, tore, torn, chew*, pluck*, lick*,
  rub*, worn`;
export const IMPACT_VERBS = `throw*, threw, thrown, slam*, hurl*, fling*, flung,
  launch*, ram*, bash*, bang*, smash*, hit*, whack*`;
export const BARRIERS = `door*, window*, glass, wall*, crate, cage, kennel, bars,
  wire, gate, fence`;

export const SELF_INJURY_RULE: Rule = {
  requires: 'fact',
  patterns: {
    blood: [
      [BLOOD],
      // "Bloody" alone is a British intensifier.
      ['bloody', 1, `${BODY_PARTS}, ${TRACES}, patch*, scratch*`],
      [`${BODY_PARTS}, ${SELF}`, 3, 'bloody'],
      ['all bloody, and bloody, bars were bloody'],
      ['red, pink, reddish, rusty', 1, TRACES],
      [TRACES, 1, 'red, pink'],
    ],
    wound: [
      [WOUNDS],
      [DAMAGE_VERBS, 4, BODY_PARTS],
      [`${DAMAGE_VERBS}, harm*, bit, bite*, chew*, gnaw*`, 1, SELF],
      [DAMAGED_STATES, 2, `${BODY_PARTS}, patch*, spot*, area*`],
      [`${BODY_PARTS}, ${SELF}`, 4, DAMAGED_STATES],
      [BODY_PARTS, 3, DAMAGED_PREDICATES],
      [BODY_PARTS, NEARBY, INJURY_EVIDENCE],
      [
        INJURY_EVIDENCE,
        NEARBY,
        `${POSSESSIVES}, one`,
        2,
        `${BODY_PARTS}, head`,
      ],
      [
        `worn, wore, wrecked, opened up, marks on, scratches, layer off,
          chunk out of, chunk off`,
        4,
        POSSESSIVES,
        1,
        BODY_PARTS,
      ],
      ['bandage*, glue*, stitch*, extract*', 3, BODY_PARTS],
      [BODY_PARTS, 3, 'bandaged, glued, stitched, extracted'],
      [
        BODY_PARTS,
        5,
        'from',
        2,
        `${BARRIERS}, digging, scratching, clawing, chewing, licking,
          trying to`,
      ],
    ],
    lostToothOrNail: [
      [
        `lost, lose*, missing, found, half a, half of, piece of, chunk of,
          shard of, bit of, part of, spat out`,
        2,
        `${TEETH}, ${NAILS}, skin`,
      ],
      ['pull*, wrench*, yank*, snag*, caught, bent', 3, NAILS],
      [`${NAILS}, ${TEETH}`, 2, 'stuck in, embedded in, gone'],
      ['to the quick*'],
    ],
    overGrooming: [
      [GROOMING_VERBS, 5, 'raw, bald, bare'],
      [
        GROOMING_VERBS,
        2,
        `${BODY_PARTS}, ${SELF}`,
        'up, open, badly, to bits, to pieces, to shreds',
      ],
      [
        'obsessively, compulsively, wont stop, cant stop',
        'chew*, gnaw*, bite*',
        3,
        BODY_PARTS,
      ],
      [PLUCKING_VERBS, 4, FUR, 2, 'out, off, away'],
      [PLUCKING_VERBS, 'out, off, away, clump*, chunk*, tuft*', 4, FUR],
      [`${FUR}, skin, skins`, 2, 'missing, gone'],
      [
        `skin off, bald patch*, bald spot*, bare patch*, down to the skin,
          through the skin`,
      ],
      [`${FUR}, skin`, 5, `${PLUCKING_VERBS}, scraped`, 'out, off, away'],
      [
        'lick*, chew*, gnaw*, bite*',
        3,
        BODY_PARTS,
        `so much, so hard, until it, until they, till it, till they,
          for hours, obsessively, non stop, nonstop, constantly`,
      ],
    ],
    dangerousEscape: [
      [IMPACT_VERBS, 1, `${SELF}, head, body, face`, 3, BARRIERS],
      ['headbutt*, head butt*, body slam*, head first, headfirst', 2, BARRIERS],
      [
        'jump*, crash*, smash*, leapt, broke, dove, fell',
        'through, out',
        5,
        'window, glass, screen',
      ],
      ['went through, gone through', 3, 'window, glass, screen'],
      ['jump*, leapt, fell', 'off, from', 4, 'balcony, roof, window'],
      [`${BODY_PARTS}, head`, 2, 'stuck, caught, wedged, trapped', 4, BARRIERS],
      ['slam*, crash*, smash*, ram*', 'into, against', 2, BARRIERS],
    ],
    lameness: [
      ['limp*, lame, hobble*, on three legs'],
      [
        `favor*, favour*, hold* up, held up, nurse*, cant walk on,
          wont walk on`,
        3,
        LIMBS,
      ],
      ['wont put, cant put, hold*, held', 3, LIMBS, 'down, up, off'],
      ['wont, cant, not, isnt', 'put*, bear*', 1, 'weight'],
      [
        'wont let me, wouldnt let me',
        'touch, look at, near, see',
        2,
        BODY_PARTS,
      ],
    ],
  },
  exclusions: {
    idiom: [
      [
        'blood',
        `test*, work, panel, pressure, result*, sample*, draw, sugar, boil*,
          curdling, hound, orange, donation`,
      ],
      ['give*, gave, donate*, sweat*', 'blood'],
      [
        'bleeding',
        `neighbor*, neighbour*, doorbell, postman, phone, obvious, nightmare,
          nuisance`,
      ],
      [
        'raw',
        1,
        `diet, food, fed, bone*, meat, hide, chicken, beef, carrot*, egg*,
          treat*, mince, marrow`,
      ],
      ['wound', `up, down, him up, her up, ${SELF}`],
      ['sore', 'throat, subject, point'],
      ['cut*', 3, 'short'],
      [
        `bloody murder, lame excuse, so lame, insult to injury, split second,
          sweet tooth, a break, short break, eye on, eye out`,
      ],
    ],
    grooming: [
      ['cut*, trim*, clip*', POSSESSIVES, 'nails, claws'],
      ['had, have, having, get*, got, need*', 1, 'nails cut, claws cut'],
      ['belly, ears, chin', 'rubbed'],
      ['baby, puppy, milk', 'tooth, teeth'],
    ],
    damagedObject: [
      ['pee, puppy, wee, potty, training, toilet', 'pad, pads'],
      [
        `table, chair, sofa, couch, trouser, pig, pigs, rabbit, cow, cows,
          toys, teddys`,
        BODY_PARTS,
      ],
      [
        BODY_PARTS,
        'of, off',
        3,
        `table, chair, sofa, couch, toy, teddy, bed, bear, bunny, duck, plush,
          stuffed, stairs`,
      ],
      ['with, using', POSSESSIVES, 1, 'teeth, claws, paws, nails, mouth'],
      ['claw, nail, teeth, tooth', 'mark*'],
      [
        BODY_PARTS,
        'by, near, on, against, under',
        1,
        'red, broken, torn, loose',
      ],
    ],
    otherSubject: [
      ['my', `${BODY_PARTS}, ${FUR}, head`],
      ['i', DAMAGE_VERBS, 'a', BODY_PARTS],
      [
        'my',
        `${BODY_PARTS}, ${HUMAN_BODY_PARTS}, heart`,
        2,
        `${BLOOD}, ${WOUNDS}`,
      ],
      ['i, im, ive, my', 'injury, injure*, limp*, bruise*'],
      [`i, ive, ${PEOPLE}`, 'need*, got, had', 1, BITE_INJURIES],
      [`${WOUNDS}, drew blood, broke the skin`, 'on my', 1, HUMAN_BODY_PARTS],
      [
        'bit me, bit my, nipped me, nipped my',
        2,
        'and drew blood, and broke the skin, enough to draw blood',
      ],
      [
        `made me bleed, i self harm*, im self harming, ive self harmed,
          ive been self harming`,
      ],
    ],
    healed: [
      [
        `${WOUNDS}, ${DAMAGED_STATES}`,
        4,
        'has healed, have healed, all healed, fully healed, is healed',
      ],
    ],
  },
};
