import { NEARBY, type Rule } from '../matching/types';

const DECLINE = `worse, worsen*, getting worst, deteriorate*, deterioration, escalate*, escalation,
  downhill, down hill, declining, steady decline, sharp decline, spiral*, intensify*, intensified,
  nosedive*, unravel*, snowball*, gone south, going south, wrong direction, off a cliff, free fall, downward*, freefall`;

const DISTRESS = `anxious, anxiety, distress*, stress*, frantic, panic, panics, panicky, panicked,
  panicking, upset, agitated, scared, frightened, fearful, hysterical, destructive, destruction,
  intense, severe, extreme, bark*, howl*, scream*, crying, whining, pacing, drool*, meltdown*,
  episodes, fall* apart, struggle*, freak* out, melt* down, cries, fret*, reactions, symptoms, signs`;

const COMPARATIVES = 'harder, louder, earlier, sooner';

const OVER_TIME = `every day, each day, everyday, every week, each week, every session, each session,
  every time, each time, every single, by the day, by the week, day by day, day after day, week on week,
  week by week, week after week, than ever, than before, than when we, than last, than it used,
  than he used, than she used, than a month, than at the start, than he was, than she was, than it was, as the weeks, as time goes, over time`;

const EARLIER_TIMES =
  'used to, last week, last month, ago, was fine, was doing, was managing, could do, could manage, were at';

const SEVERE_LOSSES = `not even, cant even, cannot even, can barely, cant be left, cant leave, wont even, cant cope, cant manage, cant do,
  cant handle, the second i, the moment i, as soon as i, before i, within seconds, immediately, instantly, straight away, never settles, wont settle, doesnt stop, the whole time, non stop, nonstop`;

export const WORSENING_RULE: Rule = {
  requires: 'fact',
  patterns: [
    [DECLINE],
    [
      'more and more, increasingly, progressively more, steadily more, getting more, becoming more',
      1,
      DISTRESS,
    ],
    ['more', 1, DISTRESS, 4, OVER_TIME],
    [
      DISTRESS,
      4,
      `${COMPARATIVES}, more, longer, faster, stronger`,
      3,
      OVER_TIME,
    ],
    [OVER_TIME, 5, DISTRESS, 3, `${COMPARATIVES}, more, longer, faster`],
    [OVER_TIME, 4, 'more', DISTRESS],
    [OVER_TIME, 4, 'harder than, rougher than, tougher than'],
    [
      'harder and harder, louder and louder, earlier and earlier, sooner and sooner, shorter and shorter',
    ],
    [
      'cope*, tolerate*, manage*, handle*, lasts, lasting',
      2,
      'less and less, less every, less each, less time',
    ],
    [
      DISTRESS,
      4,
      'increasing, increased, ramp* up, doubled, tripled, through the roof, out of control, out of hand, off the charts',
    ],
    [
      'tolerance, threshold, calm time*',
      3,
      'shrink*, shrunk, dropping, falling, plummet*, collapse*',
    ],
    ['worst', 3, 'ever, yet, so far, hes been, shes been, its been, ive seen'],
    [
      'never',
      3,
      'this bad, so bad, this distressed, this anxious, this frantic, this panicked, this upset',
    ],
    [
      'keep*, steadily, rapidly, only',
      1,
      'regressing, going backwards, sliding, slipping, losing ground, getting harder',
    ],
    [
      'backwards, backward, regressing, regressed, backsliding, declined',
      2,
      `fast, badly, rapidly, massively, severely, sharply, weeks, ${OVER_TIME}`,
    ],
    [EARLIER_TIMES, NEARBY, 'now', 4, SEVERE_LOSSES],
    [DISTRESS, 2, 'gone from, went from', 6, SEVERE_LOSSES],
    [
      'new',
      'behaviors, behaviours, symptoms, signs',
      2,
      'keep, appearing, every',
    ],
    [
      'progressively, steadily, increasingly',
      `${COMPARATIVES}, bad, difficult`,
    ],
    [
      DISTRESS,
      2,
      'getting, got, gotten, become*, growing',
      1,
      'louder, longer, stronger, bigger, more frequent',
    ],
    [OVER_TIME, 3, 'cope*, tolerate*, manage*, handle*, lasts', 'less'],
  ],
  exclusions: [
    [
      'better or worse, better or getting worse, worse or better, or getting worse, worse case, worse for wear, whats worse, seen worse, had worse, matters worse, worse comes',
    ],
    ['could, couldve, might', 2, 'be, been', 2, 'worse'],
    ['expect*, feared, feel*, felt', 2, 'worse'],
    ['make, get', 4, 'worse'],
    [
      'am i, are we, is, did i, have i, have we, im, i am',
      1,
      'making, made',
      4,
      'worse',
    ],
    ['will, would, could, can, does', 5, 'worsen, escalate, worse'],
    [
      'before it, before he, before she, before things',
      1,
      'escalate*, spiral*, worse',
    ],
    ['worse before it'],
    [
      'worse',
      'in the, at night, on, at weekends, at the weekend, when, if, at first, at the start, at the beginning, by the last, by the end, after a walk, after daycare, with my, with me',
    ],
    [
      'mornings, evenings, afternoons, weekends, mondays, which, day of the week, sessions go, evening ones, morning ones',
      2,
      'worse',
    ],
    [
      'weather, rain, traffic, wifi, signal, connection, camera, video, quality, battery, app, commute, my back, my cold, my knee, my headache, my migraine, my sleep, my anxiety, my own, complaint*',
      4,
      DECLINE,
    ],
    [
      'neighbor*, neighbour*, landlord, i, im',
      1,
      'escalate*, spiral*, declining, unravel*',
    ],
    ['walk*, ran, run*', 1, 'downhill'],
    ['unravel*', 'the, a, my, his, her'],
    [
      'a little, a bit, a touch, a tad, slightly',
      'worse',
      'today, than yesterday, than last time',
    ],
    ['worse than', 2, 'but', 1, 'better'],
  ],
};
