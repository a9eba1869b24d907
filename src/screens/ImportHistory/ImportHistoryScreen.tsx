// PLACEHOLDER
export function ImportHistoryScreen(): null {
  return null;
}
