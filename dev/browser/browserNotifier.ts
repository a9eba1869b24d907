// PLACEHOLDER
import type { Notifier } from '../../src/services/notifier';
import type { BrowserContext } from './browserContext';

export function createBrowserNotifier(_context: BrowserContext): Notifier {
  return {};
}
