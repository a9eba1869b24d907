import {
  DETECTION_LOGIT,
  SEGMENT_LOGIT,
  VocalizationSegmenter,
} from './vocalizations';

const BARK = { dogLogit: DETECTION_LOGIT, signLogits: [1, 0, 0] };
const HOWL = { dogLogit: DETECTION_LOGIT, signLogits: [0, 1, 0] };
const UNCERTAIN = { ...BARK, dogLogit: (SEGMENT_LOGIT + DETECTION_LOGIT) / 2 };
const NO_DOG = { ...BARK, dogLogit: SEGMENT_LOGIT };

function segmentSteps(steps) {
  const segmenter = new VocalizationSegmenter();
  steps.forEach(step => segmenter.pushStep(step));
  segmenter.endSegment();
  return segmenter.vocalizations;
}

it('ignores a run that stays below the detection threshold', () => {
  expect(segmentSteps([UNCERTAIN, UNCERTAIN, UNCERTAIN])).toEqual([]);
});

it('separates two vocalizations at a step with no dog', () => {
  expect(segmentSteps([BARK, NO_DOG, BARK])).toHaveLength(2);
});

it('continues a vocalization through an uncertain step', () => {
  expect(segmentSteps([HOWL, UNCERTAIN, HOWL])).toHaveLength(1);
});

it('times a vocalization from the middle of its first step to the end of its last', () => {
  expect(segmentSteps([NO_DOG, UNCERTAIN, BARK, NO_DOG])).toEqual([
    {
      sign: 'bark',
      startSec: expect.closeTo(0.12),
      endSec: expect.closeTo(0.24),
    },
  ]);
});

it('selects the sign with the highest total logit', () => {
  expect(segmentSteps([BARK, HOWL, HOWL])).toMatchObject([{ sign: 'howl' }]);
});
