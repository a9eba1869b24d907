import { NEARBY, type Rule } from '../matching/types';

const REFUSALS = `wont, not, didnt, doesnt, dont, hasnt, havent, hadnt, isnt, wasnt, wouldnt,
  cant, couldnt, refuse*, stopped, stops, quit, given up, barely, hardly, scarcely,
  without, no longer, neither`;

const EATING = 'eat*, ate, eaten';
const DRINKING = 'drink*, drank, drunk';
const CONSUMING = `${EATING}, ${DRINKING}`;

const MEALS = `food, meal*, breakfast, brekkie, dinner*, supper, lunch, his tea, her tea,
  kibble, water, bowl*, dish, fluids`;

const REJECTIONS = `refuse*, refusal, reject*, skip*, ignore*, snub*, pick* at, walk* away from,
  turn* away from, turn* down, nose up, no interest in, zero interest in, lost interest in,
  not interested in, isnt interested in, wasnt interested in, uninterested in`;

const UNEATEN =
  'untouched, uneaten, still full, stays full, stayed full, still sitting, still in the bowl, refusal, refused';

/** Ignoring these while alone is a sign of distress, not a red flag. */
const TREATS = `treat*, kong*, chew, chews, chewy, toy*, puzzle*, feeder, dispenser, lickimat,
  licki mat, lick mat, snuffle mat, toppl, bone*, bully stick, pizzle, dental stick,
  biscuit*, cookie*, snack*, peanut butter, cheese, jerky, antler, pigs ear`;

const NON_FOOD = `poop, poo, grass, sofa, couch, shoe*, sock*, carpet, rug, door*, wall*,
  furniture, cushion*, blinds, plant*, mail, post, trash, rubbish, remote, toilet, puddle*`;

const WHILE_ALONE = `alone, on his own, on her own, by himself, by herself, when left, when im,
  when i, when we, when were, while im, while i, while we, while were, until i, until im,
  until we, till i, till im, unless i, unless im, unless we, if im, if i`;

export const REFUSES_FOOD_OR_WATER_RULE: Rule = {
  requires: 'fact',
  patterns: [
    [REFUSALS, 1, CONSUMING],
    [
      REFUSALS,
      2,
      'want* to, interested in, get him to, get her to, get them to, able to',
      CONSUMING,
    ],
    [
      REFUSALS,
      2,
      'touch*, go near, gone near, look* at, want*, take*, had, finish*, sniff*, accept*',
      4,
      MEALS,
    ],
    [REFUSALS, 5, 'or, nor', 2, `${MEALS}, ${DRINKING}`],
    ['not even', 1, MEALS],
    [REJECTIONS, 3, MEALS],
    [REJECTIONS, 3, 'and his, and her, and their, and even', 1, MEALS],
    [
      'off his, off her, off their, off the, gone off, went off, been off',
      MEALS,
    ],
    [
      'left, leaves, leaving',
      'his, her, their, both, all, most, half',
      3,
      MEALS,
      1,
      'again, today, since, for days, all',
    ],
    ['missed', 2, 'meals'],
    [MEALS, 5, UNEATEN],
    ['untouched, uneaten', 1, MEALS],
    [
      MEALS,
      2,
      'hasnt, not, wasnt, isnt',
      1,
      'touched, gone down, going down, moved, dropped',
    ],
    [CONSUMING, 2, 'nothing, very little, hardly, barely, less and less'],
    [
      'no, lost, lose*, loss of, poor, zero, little, lack of, reduced',
      2,
      'appetite',
    ],
    [
      'appetite',
      3,
      'gone, disappeared, vanished, dropped, poor, down, loss, off, nonexistent, tanked',
    ],
    [
      'no, nothing to',
      `${MEALS}, ${CONSUMING}`,
      3,
      'since, all day, days, hours',
    ],
    [
      'hunger strike, dehydrated, dehydration, anorexic, wasting away, starve* himself, starve* herself, weight loss',
    ],
    ['lost, losing, dropping, dropped', 3, 'weight'],
    ['syringe*, force*', 2, 'feed*, fed, water'],
    [
      'have to, having to, had to, only if i, unless i',
      'hand feed, spoon feed',
    ],
  ],
  exclusions: [
    [EATING, 5, `${TREATS}, ${NON_FOOD}`],
    [
      TREATS,
      NEARBY,
      'eat it, eat them, eat any, eat one, eat that, eaten it, eating it, eating them',
    ],
    [TREATS, 3, 'not, wasnt, hadnt, barely, hardly', 1, 'eaten'],
    ['food, kibble', 1, `${TREATS}, ball`],
    ['food, kibble', 2, 'in, from, inside, out of', 2, TREATS],
    [TREATS, 2, 'with, of', 2, 'food, kibble'],
    ['scattered', 1, 'food, kibble'],
    ['eat, eats, eating, eat anything', WHILE_ALONE],
    ['i, ive, im, we', REFUSALS, 1, `${CONSUMING}, had, finish*, want*`],
    ['i, ive, im, we', 'skip*, missed, lost, losing'],
    [
      'my, our, for, after, before, during',
      'breakfast, lunch, dinner, supper, meals',
    ],
    [MEALS, 2, 'until i, until we, till i, till we', 1, 'back, home'],
    [
      MEALS,
      NEARBY,
      'ate it, finished it, wolfed it, scoffed it, gobbled it, devoured it, inhaled it',
    ],
  ],
};
