import { buildSession } from '../testing';
import {
  advanceRun,
  createRun,
  endRun,
  getStepElapsedSec,
  markFirstSign,
  measureRun,
} from './sessionRun';

const ABSENCE = buildSession({ plannedSec: 600, startedAt: 0 });

it('measures the last departure when the run ends during a rest', () => {
  const restingRun = advanceRun(ABSENCE, createRun(ABSENCE), 12_000);
  const endedRun = endRun(ABSENCE, restingRun, 'cameBack', 90_000);
  expect(measureRun(ABSENCE, endedRun).actualSec).toBe(12);
});

it('counts firstSignSec from the start of the current departure', () => {
  const restingRun = advanceRun(ABSENCE, createRun(ABSENCE), 12_000);
  const departedRun = advanceRun(ABSENCE, restingRun, 70_000);
  expect(markFirstSign(departedRun, 75_000).firstSignSec).toBe(5);
});

it('keeps the earliest firstSignSec', () => {
  const markedRun = markFirstSign(createRun(ABSENCE), 3_000);
  expect(markFirstSign(markedRun, 8_000).firstSignSec).toBe(3);
});

it('returns 0 elapsed seconds when now is before stepStartedAt', () => {
  expect(getStepElapsedSec(createRun(ABSENCE), -5_000)).toBe(0);
});

it('excludes an unfinished cue from completedCueCount', () => {
  const session = buildSession({ predepartureLevel: 1, startedAt: 0 });
  const secondCueRun = { ...createRun(session), stepIndex: 2 };
  const endedRun = endRun(session, secondCueRun, 'distressed', 1_000);
  expect(measureRun(session, endedRun).completedCueCount).toBe(1);
});
