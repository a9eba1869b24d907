// PLACEHOLDER
export function useMonitorControl(): void {}
