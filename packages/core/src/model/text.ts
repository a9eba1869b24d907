/** Returns "1 session" or "3 sessions". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Returns "2 of the last 6 sessions", "each of the last 3 sessions" or "the last session". */
export function formatLatestShare(count: number, sessionCount: number): string {
  return sessionCount === 1
    ? 'the last session'
    : `${count === sessionCount ? 'each' : count} of the last ${sessionCount} sessions`;
}
