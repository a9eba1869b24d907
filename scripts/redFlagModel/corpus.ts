import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { RED_FLAGS, type CoachTopic, type RedFlag } from '@doorstep/core';
import regressionNotes from '../../benchmarks/evaluation/data/notes.json';
import { PHRASINGS } from '../../functions/src/coach/routing/phrasings';
import { extractPassageFeatures } from '../../packages/core/src/safety/classifier/features';
import type { FeatureIds } from '../../packages/core/src/safety/classifier/linearModel';
import { indexText } from '../../packages/core/src/safety/matching/findTerms';

export interface Example {
  text: string;
  redFlags: RedFlag[];
  source: 'trainingNote' | 'regressionNote' | 'question';
  passages: FeatureIds[];
}

const NOTES_DIRECTORY = path.join(
  __dirname,
  '../../benchmarks/evaluation/data/trainingNotes',
);
/** Some phrasings of these topics report a red flag, so they are not negatives. */
const MIXED_TOPICS: readonly CoachTopic[] = ['urgent-safety', 'regression'];

function createExample(
  text: string,
  labels: readonly string[],
  source: Example['source'],
): Example {
  return {
    text,
    redFlags: RED_FLAGS.filter(redFlag => labels.includes(redFlag)),
    source,
    passages: extractPassageFeatures(indexText(text)),
  };
}

export function loadNoteExamples(): Example[] {
  return [
    ...[...RED_FLAGS, 'none'].flatMap(label =>
      readFileSync(path.join(NOTES_DIRECTORY, `${label}.txt`), 'utf8')
        .split(/\r?\n/)
        .filter(Boolean)
        .map(text => createExample(text, [label], 'trainingNote')),
    ),
    ...regressionNotes.map(({ text, flags }) =>
      createExample(text, flags, 'regressionNote'),
    ),
  ];
}

export function loadQuestionExamples(): Example[] {
  return Object.entries(PHRASINGS)
    .filter(([topic]) => !MIXED_TOPICS.some(mixedTopic => mixedTopic === topic))
    .flatMap(([, texts]) => texts)
    .map(text => createExample(text, [], 'question'));
}

/** The checksum changes with a note, a label or the feature extraction. */
export function computeChecksum(examples: readonly Example[]): string {
  const hash = createHash('sha256');
  examples.forEach(({ redFlags, passages }) =>
    hash.update(JSON.stringify([redFlags, passages])),
  );
  return hash.digest('base64url');
}
