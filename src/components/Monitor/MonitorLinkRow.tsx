// PLACEHOLDER
export function MonitorLinkRow(): null {
  return null;
}
