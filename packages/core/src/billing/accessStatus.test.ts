import fc from 'fast-check';
import { historyArbitrary, PROPERTY_OPTIONS } from '../testing/arbitraries';
import { buildSession } from '../testing/builders';
import { getAccessStatus } from './accessStatus';
import { createEmptyEntitlement } from './entitlement';

const NOW = 1_000_000;
const UNSUBSCRIBED = createEmptyEntitlement('user-1');
const SUBSCRIBED = {
  ...UNSUBSCRIBED,
  active: true,
  productId: 'monthly',
  expiresAt: NOW,
  freeSessionUsed: true,
};

it.each([
  ['completed', {}, 'freeSessionUsed'],
  ['completed and unlogged', { outcome: undefined }, 'freeSessionUsed'],
  ['completed and deleted', { deletedAt: 1 }, 'freeSessionUsed'],
  ['abandoned', { status: 'abandoned' }, 'freeSessionUnused'],
  ['running', { status: 'running' }, 'freeSessionRunning'],
  [
    'running and deleted',
    { status: 'running', deletedAt: 1 },
    'freeSessionUnused',
  ],
])(
  'derives the status from a session that is %s',
  (_title, fields, expected) => {
    expect(getAccessStatus(UNSUBSCRIBED, [buildSession(fields)], NOW)).toBe(
      expected,
    );
  },
);

it('trusts freeSessionUsed when no session is stored', () => {
  const entitlement = { ...UNSUBSCRIBED, freeSessionUsed: true };
  expect(getAccessStatus(entitlement, [], NOW)).toBe('freeSessionUsed');
});

it('returns expired from expiresAt', () => {
  expect(getAccessStatus(SUBSCRIBED, [], NOW)).toBe('expired');
});

it('returns subscribed before expiresAt for any history', () => {
  fc.assert(
    fc.property(historyArbitrary, sessions => {
      expect(getAccessStatus(SUBSCRIBED, sessions, NOW - 1)).toBe('subscribed');
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the free session for any imported history', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      const sessions = history.map(session => ({ ...session, importedAt: 1 }));
      expect(getAccessStatus(UNSUBSCRIBED, sessions, NOW)).toBe(
        'freeSessionUnused',
      );
    }),
    PROPERTY_OPTIONS,
  );
});
