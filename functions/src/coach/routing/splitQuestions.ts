export interface Question {
  /** The question with the sentences that give its context. */
  text: string;
  /** The interrogative sentence alone, or `text` when there is none. */
  focus: string;
}

const AUXILIARY =
  'should|shall|can|could|do|does|did|is|are|was|will|would|has|have|am';
const SUBJECT = 'i|we|you|he|she|they|it|there|this|that|a|an|the|my|our';
const QUESTION_START = `(?:(?:what|how|why|where|which|who)(?:['’]?s)?|when (?:${AUXILIARY})|(?:${AUXILIARY}) (?:${SUBJECT}))\\b`;
const CONNECTIVE = '(?:and also|and|also|plus|btw)';

const SENTENCE_BOUNDARY = new RegExp(
  `(?<=[.?!;\\n])\\s+|(?<=[?\\n])(?=\\w)|(?<!\\band) (?=${CONNECTIVE},? ${QUESTION_START})`,
  'i',
);
const QUESTION = new RegExp(`\\?|^(?:${CONNECTIVE},? )?${QUESTION_START}`, 'i');
/** "Or is that cruel?" continues the question before it. */
const CONTINUATION = new RegExp(
  `^(?:or|if so|if not|(?:and )?(?:${AUXILIARY}) that)\\b`,
  'i',
);

/** Splits `message` at each question. Statements join the next question, or else the last. */
export function splitQuestions(message: string): Question[] {
  const questions: Question[] = [];
  let statements: string[] = [];
  for (const sentence of message
    .split(SENTENCE_BOUNDARY)
    .map(part => part.trim())) {
    const isContinuation = questions.length > 0 && CONTINUATION.test(sentence);
    if (QUESTION.test(sentence) && !isContinuation) {
      questions.push({
        text: [...statements, sentence].join(' '),
        focus: sentence,
      });
      statements = [];
    } else if (sentence) {
      statements.push(sentence);
    }
  }
  const lastQuestion = questions.pop();
  if (!lastQuestion) {
    return [{ text: message, focus: message }];
  }
  return [
    ...questions,
    { ...lastQuestion, text: [lastQuestion.text, ...statements].join(' ') },
  ];
}
