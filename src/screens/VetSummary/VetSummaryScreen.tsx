// PLACEHOLDER
export function VetSummaryScreen(): null {
  return null;
}
