import { CONCEPTS } from './concepts';
import { splitWords, stemWord } from './words';

/** Maps a feature’s name to its weight before TF-IDF scaling. */
export type Features = Map<string, number>;

interface WordAnalysis {
  stem: string;
  /** Character n-grams, which relate derived and misspelled words. */
  fragments: string[];
}

const WORD_WEIGHT = 1;
const WORD_PAIR_WEIGHT = 0.7;
const FRAGMENT_WEIGHT = 0.35;
const CONCEPT_WEIGHT = 1.7;

const FRAGMENT_LENGTH = 4;

function analyzeWord(word: string): WordAnalysis {
  const paddedWord = ` ${word} `;
  const fragmentCount =
    word.length < FRAGMENT_LENGTH ? 0 : paddedWord.length - FRAGMENT_LENGTH + 1;
  return {
    stem: stemWord(word),
    fragments: Array.from(
      { length: fragmentCount },
      (_, start) =>
        `fragment:${paddedWord.slice(start, start + FRAGMENT_LENGTH)}`,
    ),
  };
}

/** Maps a stem to the concept phrases that start with it. */
function indexConcepts(): Map<
  string,
  { stems: string[]; featureName: string }[]
> {
  const phrasesByStem: ReturnType<typeof indexConcepts> = new Map();
  for (const [concept, phrases] of Object.entries(CONCEPTS)) {
    const featureName = `concept:${concept}`;
    for (const phrase of phrases.split(',')) {
      const stems = splitWords(phrase).map(stemWord);
      const [firstStem = ''] = stems;
      phrasesByStem.set(firstStem, [
        ...(phrasesByStem.get(firstStem) ?? []),
        { stems, featureName },
      ]);
    }
  }
  return phrasesByStem;
}

/** Analyzes `knownWords` in advance, since training repeats them many times. */
export function createFeatureExtractor(
  knownWords: ReadonlySet<string>,
): (words: readonly string[]) => Features {
  const phrasesByStem = indexConcepts();
  const knownAnalyses = new Map(
    [...knownWords].map(word => [word, analyzeWord(word)]),
  );
  return words => {
    const features: Features = new Map();
    const analyses = words.map(
      word => knownAnalyses.get(word) ?? analyzeWord(word),
    );
    analyses.forEach(({ stem, fragments }, index) => {
      features.set(stem, WORD_WEIGHT);
      features.set(
        `${analyses[index - 1]?.stem ?? ''} ${stem}`,
        WORD_PAIR_WEIGHT,
      );
      fragments.forEach(fragment => features.set(fragment, FRAGMENT_WEIGHT));
      phrasesByStem.get(stem)?.forEach(({ stems, featureName }) => {
        if (
          stems.every(
            (expected, offset) => analyses[index + offset]?.stem === expected,
          )
        ) {
          features.set(featureName, CONCEPT_WEIGHT);
        }
      });
    });
    return features;
  };
}
