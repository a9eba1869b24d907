// PLACEHOLDER
import type { Billing } from '../../src/services/billing';
import type { FakeContext } from './fakeContext';

export function createFakeBilling(_context: FakeContext): Billing {
  return {};
}
