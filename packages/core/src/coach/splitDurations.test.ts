import fc from 'fast-check';
import { MAX_RECORDED_SEC } from '../model/limits';
import { PROPERTY_OPTIONS } from '../testing/arbitraries';
import { formatDuration } from '../time/duration';
import { splitDurations } from './splitDurations';

it('isolates any formatted duration', () => {
  fc.assert(
    fc.property(fc.nat(MAX_RECORDED_SEC).map(formatDuration), duration => {
      expect(splitDurations(`Calm for ${duration}, twice.`)).toEqual([
        { text: 'Calm for ', isDuration: false },
        { text: duration, isDuration: true },
        { text: ', twice.', isDuration: false },
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(['3 sessions', '2 hard days', '4 minor signs'])(
  'finds no duration in "%s"',
  text => {
    expect(splitDurations(text)).toEqual([{ text, isDuration: false }]);
  },
);
