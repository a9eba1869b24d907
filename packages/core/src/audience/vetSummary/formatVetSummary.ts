import type { VetSummary, VetSummarySection } from './types';

function formatSection({ heading, entries }: VetSummarySection): string {
  return [
    heading.toUpperCase(),
    ...entries.map(({ label, value }) => `• ${label}: ${value}`),
  ].join('\n');
}

/** Returns plain text, which any mail or messaging app can send. */
export function formatVetSummary(
  { title, subtitle, sections }: VetSummary,
  ownerComment: string = '',
): string {
  const comment = ownerComment.trim();
  return [
    `${title}\n${subtitle}`,
    ...(comment ? [`FROM THE OWNER\n${comment}`] : []),
    ...sections.map(formatSection),
  ].join('\n\n');
}
