import { RED_FLAGS } from '../model/enums';
import { describeEmergency, describeRedFlag } from './safetyText';

it.each(RED_FLAGS)('names the dog in the advice for %s', redFlag => {
  expect(describeRedFlag(redFlag, 'Maple')).toContain('Maple');
});

it('tells the owner to call a vet now in an emergency', () => {
  expect(describeEmergency('Maple')).toContain('call a vet now');
});
