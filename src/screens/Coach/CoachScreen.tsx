// PLACEHOLDER
export function CoachScreen(): null {
  return null;
}
