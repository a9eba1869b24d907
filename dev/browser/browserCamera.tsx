// PLACEHOLDER
import type { Camera } from '../../src/services/media';
import type { BrowserContext } from './browserContext';

export function createBrowserCamera(_context: BrowserContext): Camera {
  return {};
}
