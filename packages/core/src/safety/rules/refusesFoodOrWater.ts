import { NEARBY, type Rule } from '../matching/types';

const REFUSALS = `wont, not, didnt, doesnt, dont, hasnt, havent, hadnt, isnt, wasnt, wouldnt,
  cant, couldnt, refuse*, stopped, stops, quit, given up, barely, hardly, scarcely,
  without, no longer, neither`;

const EATING = 'eat*, ate, eaten';
const DRINKING = 'drink*, drank, drunk';
const CONSUMING = `${EATING}, ${DRINKING}`;

const MEALS = `food, foods, meal*, breakfast, brekkie, dinner*, supper, lunch, his tea, her tea,
  kibble, water, bowl*, dish, fluids`;

const REJECTIONS = `refuse*, refusal, reject*, skip*, ignore*, snub*, pick* at, walk* away from,
  turn* away from, turn* down, nose up, no interest in, zero interest in, lost interest in,
  not interested in, isnt interested in, wasnt interested in, uninterested in, not keen on, not bothered about, not bothering with,
  spit* out, spat out, just stare* at, avoid*, push* away, passed on, wants nothing to do with`;

const UNEATEN =
  'untouched, uneaten, still full, stays full, stayed full, still sitting, sitting there, sat there, still there, gone to waste, still in the bowl, refusal, refused';

/** Ignoring these while alone is a sign of distress, not a red flag. */
const TREATS = `treat*, kong*, chew, chews, chewy, toy*, puzzle*, feeder, dispenser, lickimat,
  licki mat, lick mat, snuffle mat, toppl, bone*, bully stick, pizzle, dental stick,
  biscuit*, cookie*, snack*, peanut butter, cheese, jerky, antler, pigs ear, paste, pate, mat, sausage, hot dog`;

const NON_FOOD = `poop, poo, grass, sofa, couch, shoe*, sock*, carpet, rug, door*, wall*,
  furniture, cushion*, blinds, plant*, mail, post, trash, rubbish, remote, toilet, puddle*, coffee`;

const WHILE_ALONE = `alone, on his own, on her own, by himself, by herself, when left, when hes alone, when shes alone, when im,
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
      'touch*, go near, gone near, look* at, want*, take*, have, having, bother* with, fancy, interest* in, had, finish*, sniff*, accept*',
      4,
      MEALS,
    ],
    [REFUSALS, 5, 'or, nor', 2, `${MEALS}, ${DRINKING}`],
    ['not even', 1, MEALS],
    [REJECTIONS, 3, `${MEALS}, eating, drinking`],
    [REJECTIONS, 3, 'and his, and her, and their, and even', 1, MEALS],
    ['off, off his, off her, off their', MEALS],
    [
      'he, hes, she, shes, been, keeps, of, now, and, also',
      1,
      'left, leaves, leaving',
      3,
      MEALS,
    ],
    ['left, leaves, leaving', 3, MEALS, 1, 'again, since, for days'],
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
    [
      REFUSALS,
      1,
      'had, taken, take, have, want*',
      'a drink, a sip, a drop, a bite, a mouthful, a thing to eat, anything to eat, anything to drink',
    ],
    [
      MEALS,
      'and, then',
      1,
      'walk* away, walk* off, turn* away, leaves it, left it',
    ],
    [
      'only, just, barely, hardly',
      3,
      'mouthful*, few bites, few sips, few pieces of kibble',
    ],
    ['only', CONSUMING, 'half, a little, a few, a tiny, a quarter, once, if'],
    ['nothing', 1, 'eaten, drunk, passed his lips, passed her lips'],
    [
      'coax*, beg*, persuade*, tempt*, force*, struggle*, battle',
      3,
      'to eat, to drink',
    ],
    ['days, hours, day', 2, 'no, without', 'food, water'],
    [
      'last',
      1,
      'meal, ate, drank',
      3,
      'ago, yesterday, monday, tuesday, wednesday, thursday, friday, saturday, sunday',
    ],
    ['days', 'since', 2, 'ate, eaten, drank, drunk'],
    [CONSUMING, 'much less, far less, way less, a lot less'],
    ['getting, looks, looking, so', 'thin, skinny'],
    [REFUSALS, 'keep', 2, MEALS, 'down'],
    [REFUSALS, 'get', 2, MEALS, 'into, down, in him, in her'],
    [
      MEALS,
      NEARBY,
      REFUSALS,
      1,
      'touch* it, look* at it, go near it, have it, want* it, want* any, interested',
    ],
    [
      MEALS,
      NEARBY,
      'refuse* it, leaves it, ignore* it, left most, left half, left the lot, no interest, nose up, walked off, walks off',
    ],
    [
      CONSUMING,
      'maybe, only, just, about',
      4,
      'bits, bites, pieces, mouthful*, sips, kibbles',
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
    ['eat, eats, eating, eat anything, take food', WHILE_ALONE],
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
    ['wont, cant, doesnt, didnt, hasnt, never, not', 'stop*', CONSUMING],
    ['hadnt', 2, `${EATING}, ${MEALS}`, 'yet'],
    [MEALS, 'in a, in his, in her, in the', TREATS],
    ['my, my own', 'appetite'],
    [
      TREATS,
      NEARBY,
      'touch* it, refuse* it, ignore* it, leaves it, look* at it, not interested, no interest',
    ],
    ['finish*, polish*, sleep*, slept, walk*', 'off', 1, MEALS],
    [DRINKING, 3, 'my'],
  ],
};
