import { NEARBY, type Rule } from '../matching/types';

export const DECLINE = `worse, worsen*, getting worst, deteriorate*, deterioration,
  escalate*, escalation, downhill, down hill, downward*, declining, decline,
  long slide, steady slide, slow slide, spiral*, intensify*, intensified,
  nosedive*, plummet*, tanked, tanking, unravel*, snowball*, gone south,
  going south, wrong direction, going the wrong way, off a cliff, free fall,
  freefall, trending down`;
export const REGRESSION = `backwards, backward, regress*, backsliding, sliding,
  slipping, declined, losing ground, in reverse`;

export const FEELINGS = `anxious, anxiety, distress*, stress*, frantic, panic,
  panics, panicky, panicked, panicking, upset, agitated, scared, frightened,
  fearful, hysterical, desperate, worked up, fret*`;
export const SIGNS = `bark*, howl*, scream*, cry*, cries, whine*, pace*, pant*,
  drool*, destructive, destruction, damage, meltdown*, melt* down, freak* out,
  fall* apart, struggle*, episodes, reactions, symptoms, signs`;
const DISTRESS = `${FEELINGS}, ${SIGNS}, intense, severe, extreme`;
export const TOLERANCE = `tolerance, threshold, calm time*, his time*, her time*,
  our time*, durations, numbers, graph, chart`;

const COMPARATIVES = `more, harder, louder, earlier, sooner, longer, faster,
  quicker, stronger, bigger`;
export const INCREASES = `increasing, increased, ramp* up, building, growing,
  spreading, doubled, tripled, through the roof, out of control, out of hand,
  off the charts, a new level, another level`;
export const DECREASES = `shrink*, shrunk, dropping, falling, going down,
  getting shorter, halved, collapse*`;
export const COPING = 'cope*, tolerate*, manage*, handle*, lasts, lasting';

export const REPEATEDLY = `every day, each day, everyday, daily, every week,
  each week, every session, each session, every time, each time, each one,
  each absence, every absence, every single, by the day, by the week,
  day by day, day after day, day on day, week on week, week by week,
  week after week, as the weeks, as time goes, over time, each attempt,
  every attempt, each try, every try, each go, each night, every night,
  each month, every month`;
export const THAN_BEFORE = `than ever, than before, than when we, than last,
  than a month, than at the start, than day one, than it used, than he used,
  than she used, than it was, than he was, than she was`;
const SUSTAINED = `weeks, month*, fortnight, ages, since, steadily, fast,
  badly, rapidly, massively, severely, sharply, ${REPEATEDLY}`;

export const EARLIER_ABILITY = `used to, last week, last month, ago, was fine,
  was ok, was okay, was doing, was managing, could do, could manage,
  could be left, were at, were up to, was up to`;
export const LOST_ABILITY = `not even, cant even, cannot even, wont even, can barely,
  cant be left, cant cope, cant manage, cant do, cant handle, cant last,
  cant get to, cant get past, cannot do, cannot manage, cannot be left,
  barely manages, lucky to get, lucky if`;
export const CONSTANT_DISTRESS = `the second i, the moment i, the minute i,
  as soon as i, before i, within seconds, immediately, instantly,
  straight away, never settles, wont settle, doesnt stop, the whole time,
  non stop, nonstop, for hours, all day`;
const SEVERE_SIGNS = `scream*, full, panic*, panics, frantic, hysterical,
  destroy*, drool*, howl*, as well`;

export const OTHER_SUBJECTS = `weather, rain, snow, wind, heat, storm, traffic, wifi,
  signal, connection, camera, video, quality, lag, battery, app, commute, job,
  work is, work has, drilling, noise outside, roadworks, construction,
  complaint*, my back*, my cold, my cough, my knee, my headache, my migraine,
  my sleep, my anxiety, my hay fever, my allergies, my memory, my own`;
const CIRCUMSTANCES = `in the, at a, at certain, at night, on, at weekends,
  at the weekend, when, if, at first, at the start, at the beginning,
  by the last, by the end, after a walk, after daycare, with my, with me`;

export const WORSENING_RULE: Rule = {
  requires: 'fact',
  patterns: {
    statedDecline: [
      [DECLINE],
      [
        `worst, worst one, worst day, worst week, worst session,
          worst episode, worst panic, worst reaction`,
        1,
        'yet, so far, been, ive seen',
      ],
      ['worst', 'ever, hes ever, shes ever, its ever, ive ever, week ever'],
      ['never', 3, 'this, so, as', `bad, ${FEELINGS}`],
    ],
    growingDistress: [
      [
        `more and more, increasingly, progressively more, steadily more,
          getting more, becoming more`,
        1,
        DISTRESS,
      ],
      [
        `harder and harder, louder and louder, earlier and earlier,
          sooner and sooner`,
      ],
      [
        'progressively, steadily, increasingly, only getting, keeps getting',
        'harder, louder, difficult',
      ],
      ['more', 1, DISTRESS, 4, `${REPEATEDLY}, ${THAN_BEFORE}`],
      [DISTRESS, 4, COMPARATIVES, 3, `${REPEATEDLY}, ${THAN_BEFORE}`],
      [DISTRESS, 3, 'more and more, longer and longer'],
      [
        DISTRESS,
        2,
        'getting, got, gotten, become*',
        1,
        'louder, longer, stronger, bigger, more frequent',
      ],
      [DISTRESS, 2, INCREASES],
      [REPEATEDLY, 5, DISTRESS, 3, COMPARATIVES],
      [REPEATEDLY, 4, 'more', DISTRESS],
      [
        REPEATEDLY,
        4,
        `harder than, rougher than, tougher than, shorter than,
          more of a struggle, more of a disaster`,
      ],
      [
        REPEATEDLY,
        3,
        'sooner, earlier, shorter, harder, tops, more difficult',
        2,
        'the last, one before, the previous',
      ],
    ],
    newSigns: [
      [
        `started as, started with, started out, began as, began with, first,
          used to, was just, was only`,
        4,
        SIGNS,
        NEARBY,
        'now, these days',
        4,
        SEVERE_SIGNS,
      ],
      ['gone from, went from', 3, SIGNS, 'to', 3, SEVERE_SIGNS],
      [SIGNS, 2, 'gone from, went from', 6, CONSTANT_DISTRESS],
      [
        'new',
        'behavior*, behaviour*, symptom*, sign*',
        2,
        'keep, appearing, every, each',
      ],
    ],
    sustainedLoss: [
      [REGRESSION, 4, SUSTAINED],
      [
        'keep*, steadily, rapidly, further, weeks of, month of, nothing but',
        1,
        REGRESSION,
      ],
      [TOLERANCE, 3, DECREASES],
      [`${TOLERANCE}, ${COPING}`, 3, 'shorter and shorter, lower and lower'],
      [COPING, 2, 'less and less, less every, less each, less time'],
      [REPEATEDLY, 3, COPING, 'less'],
      [EARLIER_ABILITY, NEARBY, LOST_ABILITY],
      [
        EARLIER_ABILITY,
        NEARBY,
        'now',
        3,
        `${DISTRESS}, starts, loses it`,
        2,
        CONSTANT_DISTRESS,
      ],
    ],
  },
  exclusions: {
    question: [
      ['better or worse, worse or better, or getting worse'],
      [
        'will, would, could, can, does, might, want, going to',
        4,
        'get, make, be',
        4,
        'worse',
      ],
      ['will, would, could, can, does', 4, 'worsen, escalate'],
      ['is, or, to', 2, 'make, making', 'it, him, her, things', 'worse'],
      [
        'am i, are we, did i, have i, have we, im, i am',
        1,
        'make*, made',
        4,
        'worse',
      ],
      [
        'before it, before he, before she, before things',
        1,
        'escalate*, spiral*, worse',
      ],
    ],
    singleComparison: [
      [
        `hes, shes, its, thats, is, was, is he, is she, does, do, go, always,
          usually, reliably`,
        'worse',
        CIRCUMSTANCES,
      ],
      [
        `mornings, evenings, afternoons, weekends, mondays, which,
          day of the week, sessions go, evening ones, morning ones`,
        2,
        'worse',
      ],
      [
        'a little, a bit, a touch, a tad, slightly',
        'worse',
        'today, than yesterday, than last time',
      ],
      ['worse than', 2, 'but', 1, 'better'],
    ],
    otherSubject: [
      [OTHER_SUBJECTS, 3, DECLINE],
      [
        'neighbor*, neighbour*, landlord, i, im',
        1,
        'escalate*, spiral*, declining, unravel*, feel* worse, felt worse',
      ],
      ['temperature*', 1, 'plummet*'],
    ],
    idiom: [
      [
        `worse case, worse for wear, whats worse, seen worse, had worse,
          matters worse, worse comes, worse before it, have been worse,
          couldve been worse`,
      ],
      ['expect*, feared', 2, 'worse'],
      ['walk*, ran, run*', 1, 'downhill'],
      ['unravel*', 'the, a, my, his, her'],
      ['downward dog, cognitive decline, to decline an, to decline the'],
      [
        `cant even be bothered, not even a peep, not even a whine,
          not even a whimper, wont even get up, wont even look up,
          wont even lift`,
      ],
    ],
  },
};
