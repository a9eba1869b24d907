// PLACEHOLDER
export function GoalScreen(): null {
  return null;
}
