import { NOTES_CHECKSUM } from '../../packages/core/src/safety/classifier/trainedModels';
import { computeChecksum, loadNoteExamples } from './corpus';

it('has the notes and features that scripts/trainRedFlagModel.ts last ran on', () => {
  expect(computeChecksum(loadNoteExamples())).toBe(NOTES_CHECKSUM);
});
