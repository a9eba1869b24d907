// PLACEHOLDER
import type { MediaStore } from '../../src/services/media';
import type { FakeContext } from './fakeContext';

export function createFakeMediaStore(_context: FakeContext): MediaStore {
  return {};
}
