// PLACEHOLDER
export function SessionDetailScreen(): null {
  return null;
}
