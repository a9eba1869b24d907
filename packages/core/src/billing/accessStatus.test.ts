import fc from 'fast-check';
import { historyArbitrary, PROPERTY_OPTIONS } from '../testing/arbitraries';
import { buildSession } from '../testing/builders';
import { getUnsubscribedStatus } from './accessStatus';
import { createEmptyEntitlement } from './entitlement';

const UNSUBSCRIBED = createEmptyEntitlement('user-1');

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
    expect(getUnsubscribedStatus(UNSUBSCRIBED, [buildSession(fields)])).toBe(
      expected,
    );
  },
);

it('trusts freeSessionUsed when no session is stored', () => {
  const entitlement = { ...UNSUBSCRIBED, freeSessionUsed: true };
  expect(getUnsubscribedStatus(entitlement, [])).toBe('freeSessionUsed');
});

it('returns expired for a former subscriber', () => {
  const entitlement = {
    ...UNSUBSCRIBED,
    productId: 'monthly',
    freeSessionUsed: true,
  };
  expect(getUnsubscribedStatus(entitlement, [])).toBe('expired');
});

it('keeps the free session for any imported history', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      const sessions = history.map(session => ({ ...session, importedAt: 1 }));
      expect(getUnsubscribedStatus(UNSUBSCRIBED, sessions)).toBe(
        'freeSessionUnused',
      );
    }),
    PROPERTY_OPTIONS,
  );
});
