import { COACH_TOPICS } from '@doorstep/core';
import { trainClassifier, type Classifier } from './classifier';
import { CONCEPTS } from './concepts';
import { createFeatureExtractor } from './features';
import { isFunctionWord } from './grammar';
import { GENERIC_PHRASINGS, PHRASINGS } from './phrasings';
import { Vocabulary, type Feature } from './vocabulary';
import { createSpellChecker, splitWords } from './words';

interface TextAnalysis {
  features: Feature[];
  keywords: Feature[];
}

interface TopicModel extends Classifier {
  analyzeText: (text: string) => TextAnalysis;
}

/** The classes are `COACH_TOPICS`, in order, and then the generic follow-ups. */
export const GENERIC_CLASS_INDEX = COACH_TOPICS.length;

let cachedModel: TopicModel | undefined;

function trainTopicModel(): TopicModel {
  const phrasingsByClass = [
    ...COACH_TOPICS.map(topic => PHRASINGS[topic]),
    GENERIC_PHRASINGS,
  ].map(phrasings => phrasings.map(splitWords));
  const knownWords = new Set(Object.values(CONCEPTS).flatMap(splitWords));
  phrasingsByClass
    .flat()
    .forEach(words => words.forEach(word => knownWords.add(word)));
  const correctWord = createSpellChecker(knownWords);
  const vocabulary = new Vocabulary();
  const extractFeatures = createFeatureExtractor(knownWords, vocabulary);
  const examplesByClass = phrasingsByClass.map(phrasings =>
    phrasings.map(extractFeatures),
  );
  vocabulary.sealFeatures();

  function analyzeText(text: string): TextAnalysis {
    const words = splitWords(text).map(correctWord);
    const features = extractFeatures(words);
    // A concept can consist of function words, such as "did I do".
    const keywords = words.every(isFunctionWord)
      ? []
      : features.filter(feature => feature.kind.isKeyword);
    return { features, keywords };
  }

  return {
    ...trainClassifier(examplesByClass, vocabulary.featureCount),
    analyzeText,
  };
}

/** Trains on first use, so that the other functions in the bundle start without that cost. */
export function getTopicModel(): TopicModel {
  cachedModel ??= trainTopicModel();
  return cachedModel;
}
