import type { Section } from './answerQuery';

export const MAX_REPLY_WORD_COUNT = 120;

export function countWords(text: string): number {
  return text.split(/\s+/).filter(Boolean).length;
}

function joinParagraphs(paragraphs: (string | undefined)[][]): string {
  return paragraphs
    .map(parts => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}

/** Joins one or two sections, dropping details and then the step to stay within the word limit. */
export function formatReplyText([first, second]: readonly [
  Section,
  ...Section[],
]): string {
  const layouts = second
    ? [
        [
          [first.lead, first.detail],
          [second.lead, second.detail, second.step],
        ],
        [
          [first.lead, first.detail],
          [second.lead, second.step],
        ],
        [[first.lead], [second.lead, second.step]],
      ]
    : [
        [[first.lead], [first.detail, first.step]],
        [[first.lead], [first.step]],
      ];
  return (
    layouts
      .map(joinParagraphs)
      .find(text => countWords(text) <= MAX_REPLY_WORD_COUNT) ??
    joinParagraphs([[first.lead], [second?.lead]])
  );
}
