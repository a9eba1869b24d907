import { createEmptyEntitlement, isSubscriptionActive } from './entitlement';

it.each([
  [true, true, 999],
  [false, true, 1_000],
  [false, false, 999],
])(
  'returns %s for active %s at %d when expiresAt is 1000',
  (expected, active, now) => {
    const entitlement = {
      ...createEmptyEntitlement('user-1'),
      active,
      expiresAt: 1_000,
    };
    expect(isSubscriptionActive(entitlement, now)).toBe(expected);
  },
);
