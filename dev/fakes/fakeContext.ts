import type { Services } from '../../src/services/Services';
import type { ControlRegistry } from '../controls/controlRegistry';

export interface FakeContext extends Pick<
  Services,
  'clock' | 'connectivity' | 'fileSystem' | 'keyValueStore'
> {
  registry: ControlRegistry;
}
