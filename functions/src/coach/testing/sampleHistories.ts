import { buildDog, simulateHistory } from '@doorstep/core/testing';
import {
  buildDogHistory,
  buildLoginHistory,
  CURRENT_DATE,
} from './conversation';

const longTermDog = buildDog({ name: 'Sir Reginald von Barkington II' });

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
  longTerm: {
    dog: longTermDog,
    sessions: simulateHistory(longTermDog, 400, { lastDate: CURRENT_DATE }),
  },
};
