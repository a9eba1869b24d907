import { NEARBY, type PatternGroups } from '../matching/types';
import { DETERMINERS, PEOPLE } from './commonTerms';
import {
  ACCEPTING,
  CONSUMING,
  DRINKING,
  EATING,
  FOR_DAYS,
  GOOD_INTAKE,
  MEALS,
  NON_FOOD,
  OWNER,
  REFUSALS,
  SMALL_AMOUNTS,
  TREATS,
} from './foodTerms';

export const FOOD_EXCLUSIONS: PatternGroups = {
  treat: [
    [`${EATING}, nose up at, nose at`, `${TREATS}, ${NON_FOOD}`],
    [
      `${EATING}, nose up at, nose at`,
      `${DETERMINERS}, any of his, any of her, any of the`,
      1,
      `${TREATS}, ${NON_FOOD}`,
    ],
    [
      TREATS,
      NEARBY,
      `${EATING}, touch*, refuse*, ignore*, leaves, look* at`,
      'it, them, one',
    ],
    [TREATS, 3, 'not, wasnt, hadnt, barely, hardly', 1, 'eaten'],
    ['food, kibble', `${TREATS}, ball`],
    [`${MEALS}, ${SMALL_AMOUNTS}`, 'in, from, inside, out of, of', 2, TREATS],
    [TREATS, 2, 'with, of', 2, 'food, kibble'],
    ['scattered', 1, 'food, kibble'],
  ],
  onlyWhileAlone: [
    [
      'eat, eats, eating, take food, touch food, ignore* food',
      3,
      'alone, on his own, on her own, by himself, by herself, when left',
    ],
    [
      'eat, eats, eating, take food, touch food, ignore* food',
      1,
      'when, while, if',
      OWNER,
      1,
      'gone, out, away, leave, go, at work',
    ],
    [
      `eat, eats, eating, ${MEALS}`,
      2,
      'until, till, unless',
      OWNER,
      1,
      'back, home, there, return*',
    ],
    [
      MEALS,
      NEARBY,
      `ate it, finished it, wolfed it, scoffed it, gobbled it, devoured it,
          inhaled it`,
    ],
  ],
  goodIntake: [
    [`${MEALS}, appetite`, 3, GOOD_INTAKE, 3, FOR_DAYS],
    [
      `${GOOD_INTAKE}, has finished, has eaten all, ate all`,
      2,
      MEALS,
      4,
      FOR_DAYS,
    ],
  ],
  otherSubject: [
    [
      `${OWNER}, ${PEOPLE}, cat, i am, i have, i had, i still`,
      REFUSALS,
      1,
      `${CONSUMING}, ${ACCEPTING}`,
    ],
    [
      `${OWNER}, ${PEOPLE}, cat`,
      'skip*, missed, lost, losing, refuse*, is off, is refusing, is not',
    ],
    ['my, our, my own', 'breakfast, lunch, dinner, supper, meals, appetite'],
    [DRINKING, 3, 'coffee, wine, beer, alcohol'],
    [
      'sons, daughters, toddlers, babys, husbands, wifes, cats',
      `off, ${REFUSALS}`,
    ],
  ],
  idiom: [
    ['wont, cant, doesnt, didnt, hasnt, never, not', 'stop*', CONSUMING],
    ['for, after, before, during', 'breakfast, lunch, dinner, supper'],
    ['hadnt', 2, `${EATING}, ${MEALS}`, 'yet'],
    ['finish*, polish*, sleep*, slept, walk*', 'off', 1, MEALS],
    ['stopped, stops, quit', 1, 'to eat, to drink'],
  ],
};
