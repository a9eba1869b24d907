// PLACEHOLDER
export function MonitorModeScreen(): null {
  return null;
}
