// PLACEHOLDER
export function useNotifications(): void {}
