import {
  formatCount,
  type CsvColumn,
  type ImportedSessions,
} from '@doorstep/core';

const MAX_EXCERPT_LENGTH = 60;

/** A cell can be as long as the file. */
function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
    : text;
}

export function formatColumnName({ header, index }: CsvColumn): string {
  return truncateText(header) || `Column ${index + 1}`;
}

export function formatColumnSamples({ sampleValues }: CsvColumn): string {
  return truncateText(sampleValues.join(' · ')) || 'Empty';
}

export function describeDuplicates({
  duplicateCount,
  deletedCount,
}: ImportedSessions): string {
  const storedCount = duplicateCount - deletedCount;
  return [
    storedCount > 0 &&
      `${formatCount(storedCount, 'session is', 'sessions are')} already in Doorstep and won’t be added twice.`,
    deletedCount > 0 &&
      `${formatCount(deletedCount, 'session')} that you deleted will stay deleted.`,
  ]
    .filter(Boolean)
    .join(' ');
}
