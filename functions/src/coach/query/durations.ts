import { matchesWords, NUMBER_SOURCE, parseNumber } from './text';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;
const SECONDS_BY_UNIT_INITIAL: Record<string, number> = {
  h: HOUR_SEC,
  m: MINUTE_SEC,
  s: 1,
};

const IDIOM_REPLACEMENTS: readonly [RegExp, string][] = [
  [/\band a half hours?\b|\bhours? and a half\b/g, 'h 30 min'],
  [/\b(a )?half (an )?hour\b|\b1\/2 (an )?h(ou)?r\b/g, '30 min'],
  [/\b(a )?quarter (of an )?hour\b/g, '15 min'],
  [/\band a half minutes?\b|\bminutes? and a half\b/g, 'min 30 s'],
  [/\bhalf a minute\b/g, '30 s'],
  // "A second dog" and "a second session" are ordinals.
  [/\ba second\b/g, 'another'],
];

const QUANTITY = new RegExp(
  `(?:\\b|(?<=\\d[hm]))(${NUMBER_SOURCE}) ?(h(?:ou)?rs?|h|min(?:ute)?s?|m|sec(?:ond)?s?|s)(?![a-z])(?: and | )?`,
  'g',
);

const ACTIVITY_DURATIONS: readonly [RegExp, number][] = [
  [/overnight|all night/, 12 * HOUR_SEC],
  [
    /(all|full|whole|work(ing)?) ?day|(9|nine) (to )?(5|five)|full time/,
    8 * HOUR_SEC,
  ],
  [
    /half (a )?day|(for the|whole|all) (morning|afternoon|evening)/,
    4 * HOUR_SEC,
  ],
  [/movie|cinema|concert|party|theat(er|re)/, 3 * HOUR_SEC],
  [/dinner|for lunch|restaurant|date night|brunch/, 2 * HOUR_SEC],
  [/gym|yoga|workout/, 90 * MINUTE_SEC],
  [/grocer|supermarket|shopping|the (store|shops)|dentist|haircut/, HOUR_SEC],
  [/errand|school (run|pick)/, 30 * MINUTE_SEC],
  [/coffee/, 20 * MINUTE_SEC],
  [/the (trash|bins)/, 5 * MINUTE_SEC],
  [/the mail\b|mailbox/, 2 * MINUTE_SEC],
];

/** Returns the longest duration that `normalizedText` states, in seconds. */
export function parseDuration(normalizedText: string): number | undefined {
  const text = IDIOM_REPLACEMENTS.reduce(
    (result, [idiom, replacement]) => result.replace(idiom, replacement),
    normalizedText,
  );
  let longestSec = 0;
  let previous = { endIndex: -1, unitSec: 0, totalSec: 0 };
  for (const match of text.matchAll(QUANTITY)) {
    const [quantity, amount = '', unit = ''] = match;
    const unitSec = SECONDS_BY_UNIT_INITIAL[unit.charAt(0)] ?? 1;
    const continuesPrevious =
      match.index === previous.endIndex && unitSec < previous.unitSec;
    const totalSec =
      parseNumber(amount) * unitSec +
      (continuesPrevious ? previous.totalSec : 0);
    longestSec = Math.max(longestSec, Math.round(totalSec));
    previous = { endIndex: match.index + quantity.length, unitSec, totalSec };
  }
  return longestSec || undefined;
}

/** Returns the typical length of an outing that `normalizedText` names, in seconds. */
export function estimateActivityDuration(
  normalizedText: string,
): number | undefined {
  return ACTIVITY_DURATIONS.find(([pattern]) =>
    matchesWords(pattern, normalizedText),
  )?.[1];
}
