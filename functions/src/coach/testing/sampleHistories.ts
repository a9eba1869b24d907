import {
  buildDog,
  buildSession,
  simulateHistory,
} from '@doorstep/core/testing';
import {
  buildDogHistory,
  buildLoginHistory,
  CURRENT_DATE,
} from './conversation';

const longTermDog = buildDog({ name: 'Sir Reginald von Barkington II' });

function buildOpenSessionHistory(status) {
  const { dog, sessions } = buildDogHistory('cccc');
  const openSession = buildSession({
    date: CURRENT_DATE,
    plannedSec: 85,
    status,
    outcome: undefined,
  });
  return { dog, sessions: [...sessions, openSession] };
}

export const SAMPLE_HISTORIES = {
  steady: buildLoginHistory('steady'),
  rescue: buildLoginHistory('rescue'),
  office: buildLoginHistory('office'),
  puppy: buildLoginHistory('puppy'),
  senior: buildLoginHistory('senior'),
  noSessions: buildDogHistory('', { symptoms: [], redFlags: ['selfInjury'] }),
  oneSession: buildDogHistory('d', {
    notes: { 1: 'a noisy truck '.repeat(35) },
  }),
  plateau: buildDogHistory('cccmmmmmmmmmmmmm'),
  longBreak: buildDogHistory(`cccc${'-'.repeat(40)}`),
  levelsFinished: buildDogHistory('c'.repeat(11), {
    onsetTiming: 'departureCues',
    baselineCalmSec: 0,
  }),
  awaitingLog: buildOpenSessionHistory('completed'),
  running: buildOpenSessionHistory('running'),
  longTerm: {
    dog: longTermDog,
    sessions: simulateHistory(longTermDog, 400, { lastDate: CURRENT_DATE }),
  },
};
