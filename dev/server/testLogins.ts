import type { Dog } from '@doorstep/core';
import type { LoginSummary } from '../devServerClient';

export interface SeedDog extends Partial<Dog> {
  /** One character per day, ending yesterday: calm, mild, distressed or `-` for rest. */
  outcomes: string;
  /** Keyed by the number of days before today. */
  notes?: Record<number, string>;
  adoptedDaysAgo?: number;
  goalInDays?: number;
}

export interface TestLogin extends LoginSummary {
  subscription: 'none' | 'active' | 'expired';
  dogs: SeedDog[];
}

const STEADY_DOG: SeedDog = {
  name: 'Maple',
  isRescue: true,
  adoptedDaysAgo: 420,
  symptoms: ['bark', 'pace', 'scratchDoor'],
  baselineCalmSec: 30,
  outcomes: 'cccmccccdcccmccc-dccccmcc',
  notes: {
    3: 'A delivery came just before we started.',
    8: 'Garbage truck outside.',
  },
};

export const TEST_LOGINS: readonly TestLogin[] = [
  {
    id: 'new',
    title: 'New owner',
    description: 'No dog yet, and one free session',
    subscription: 'none',
    dogs: [],
  },
  {
    id: 'newSubscriber',
    title: 'New subscriber',
    description: 'No dog yet, and every feature',
    subscription: 'active',
    dogs: [],
  },
  {
    id: 'steady',
    title: 'Steady progress',
    description: '24 sessions with two setbacks',
    subscription: 'active',
    dogs: [STEADY_DOG],
  },
  {
    id: 'apartment',
    title: 'Apartment dweller',
    description: '10 sessions with a dog who barks and howls',
    subscription: 'active',
    dogs: [
      {
        name: 'Banjo',
        symptoms: ['bark', 'howl'],
        baselineCalmSec: 45,
        outcomes: 'ccmcc-dcccc',
      },
    ],
  },
  {
    id: 'rescue',
    title: 'Newly adopted rescue',
    description: 'Panics at the keys, so door practice only',
    subscription: 'active',
    dogs: [
      {
        name: 'Juno',
        isRescue: true,
        adoptedDaysAgo: 16,
        onsetTiming: 'departureCues',
        symptoms: ['whine', 'panic', 'drooling'],
        baselineCalmSec: 0,
        outcomes: 'mcc-cdcccc',
      },
    ],
  },
  {
    id: 'office',
    title: 'Back to the office',
    description: 'Two months of training toward a dated goal',
    subscription: 'active',
    dogs: [
      {
        name: 'Otis',
        symptoms: ['pace', 'howl', 'chew'],
        baselineCalmSec: 40,
        goalSec: 3 * 3600,
        goalInDays: 21,
        outcomes: 'cccmc--ccdcc--cmccc--cdcmc--ccmcd--cccmc--cdccm--ccmcc',
      },
    ],
  },
  {
    id: 'puppy',
    title: 'Puppy',
    description: 'A first week of training',
    subscription: 'active',
    dogs: [
      {
        name: 'Pip',
        ageBand: 'puppy',
        onsetTiming: 'withinOneMinute',
        symptoms: ['whine', 'chew', 'toileting'],
        baselineCalmSec: 15,
        outcomes: 'ccm-cc',
      },
    ],
  },
  {
    id: 'senior',
    title: 'Senior, paused for vet advice',
    description: 'Distressed on each of the last three days',
    subscription: 'active',
    dogs: [
      {
        name: 'Hazel',
        ageBand: 'senior',
        symptoms: ['pant', 'pace', 'howl'],
        baselineCalmSec: 300,
        outcomes: 'cccc-ccmcc-cmmddd',
      },
    ],
  },
  {
    id: 'spreadsheet',
    title: 'Spreadsheet keeper',
    description: 'A dog with no sessions, ready for an import',
    subscription: 'none',
    dogs: [
      {
        name: 'Scout',
        symptoms: ['pace', 'whine'],
        baselineCalmSec: 60,
        outcomes: '',
      },
    ],
  },
  {
    id: 'twoDogs',
    title: 'Two dogs',
    description: 'Each with a plan of their own',
    subscription: 'active',
    dogs: [
      STEADY_DOG,
      {
        name: 'Biscuit',
        symptoms: ['whine', 'chew'],
        baselineCalmSec: 20,
        outcomes: 'ccmc',
      },
    ],
  },
  {
    id: 'lapsed',
    title: 'Lapsed subscriber',
    description: 'A history and an expired subscription',
    subscription: 'expired',
    dogs: [STEADY_DOG],
  },
];
