import { CONCEPTS } from './concepts';
import {
  getSubject,
  isFunctionWord,
  isLinkingVerb,
  type Subject,
} from './grammar';
import type { Feature, FeatureKind, Vocabulary } from './vocabulary';
import { splitWords, stemWord } from './words';

interface WordAnalysis {
  stem: string;
  isContentWord: boolean;
  subject?: Subject;
  endsPredicate: boolean;
  /** The stem, and a prefix that relates derived and misspelled words. */
  features: Feature[];
}

interface ConceptPhrase {
  stems: string[];
  concept: string;
}

const CONTENT_WORD: FeatureKind = { weight: 1, isKeyword: true };
const FUNCTION_WORD: FeatureKind = { weight: 1, isKeyword: false };
const CONTENT_PAIR: FeatureKind = { weight: 0.8, isKeyword: true };
const FUNCTION_PAIR: FeatureKind = { weight: 0.8, isKeyword: false };
const PREFIX: FeatureKind = { weight: 0.9, isKeyword: false };
const CONCEPT: FeatureKind = { weight: 1.7, isKeyword: true };
const PREDICATE: FeatureKind = { weight: 1, isKeyword: true };

const PREFIX_LENGTH = 4;

function analyzeWord(word: string, vocabulary: Vocabulary): WordAnalysis {
  const stem = stemWord(word);
  const isContentWord = !isFunctionWord(word);
  const features = [
    isContentWord
      ? vocabulary.getFeature('#content', stem, CONTENT_WORD)
      : vocabulary.getFeature('#function', stem, FUNCTION_WORD),
  ];
  if (isContentWord && word.length >= PREFIX_LENGTH) {
    features.push(
      vocabulary.getFeature('#prefix', word.slice(0, PREFIX_LENGTH), PREFIX),
    );
  }
  return {
    stem,
    isContentWord,
    subject: getSubject(word),
    endsPredicate: isContentWord && !isLinkingVerb(word),
    features,
  };
}

/** Maps a stem to the concept phrases that start with it. */
function indexConcepts(): Map<string, ConceptPhrase[]> {
  const phrasesByStem = new Map<string, ConceptPhrase[]>();
  for (const [concept, phrases] of Object.entries(CONCEPTS)) {
    for (const phrase of phrases.split(',')) {
      const stems = splitWords(phrase).map(stemWord);
      const [firstStem = ''] = stems;
      phrasesByStem.set(firstStem, [
        ...(phrasesByStem.get(firstStem) ?? []),
        { stems, concept },
      ]);
    }
  }
  return phrasesByStem;
}

function matchesPhrase(
  { stems }: ConceptPhrase,
  words: readonly WordAnalysis[],
  startIndex: number,
): boolean {
  return stems.every(
    (stem, offset) => words[startIndex + offset]?.stem === stem,
  );
}

/**
 * Returns a function that extracts each distinct feature of a text. The first
 * content word after a pronoun also yields a predicate feature, which separates
 * "I am so tired" from "he is so tired".
 */
export function createFeatureExtractor(
  knownWords: ReadonlySet<string>,
  vocabulary: Vocabulary,
): (words: readonly string[]) => Feature[] {
  const phrasesByStem = indexConcepts();
  // Training repeats these words many times.
  const knownAnalyses = new Map(
    [...knownWords].map(word => [word, analyzeWord(word, vocabulary)]),
  );
  const getAnalysis = (word: string): WordAnalysis =>
    knownAnalyses.get(word) ?? analyzeWord(word, vocabulary);

  return words => {
    const features: Feature[] = [];
    const addFeature = (feature: Feature): void => {
      if (!features.includes(feature)) {
        features.push(feature);
      }
    };
    let previous: WordAnalysis | undefined;
    let subject: Subject | undefined;
    Array.from(words, getAnalysis).forEach((word, index, analyses) => {
      const isPredicate = subject && word.isContentWord && !word.subject;
      const pairKind =
        previous && (previous.isContentWord || word.isContentWord)
          ? CONTENT_PAIR
          : FUNCTION_PAIR;
      word.features.forEach(addFeature);
      addFeature(
        vocabulary.getFeature(previous?.stem ?? '#start', word.stem, pairKind),
      );
      if (isPredicate) {
        addFeature(vocabulary.getFeature(`#${subject}`, word.stem, PREDICATE));
      }
      phrasesByStem.get(word.stem)?.forEach(phrase => {
        if (matchesPhrase(phrase, analyses, index)) {
          addFeature(
            vocabulary.getFeature('#concept', phrase.concept, CONCEPT),
          );
          if (isPredicate) {
            addFeature(
              vocabulary.getFeature(
                `#${subject}Concept`,
                phrase.concept,
                PREDICATE,
              ),
            );
          }
        }
      });
      previous = word;
      subject = word.subject ?? (word.endsPredicate ? undefined : subject);
    });
    // The copy drops the spare capacity that `push` reserved, since training retains it.
    return features.slice();
  };
}
