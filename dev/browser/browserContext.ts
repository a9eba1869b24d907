import type { FakeContext } from '../fakes/fakeContext';

export type BrowserContext = Pick<
  FakeContext,
  'clock' | 'keyValueStore' | 'registry'
>;
