// PLACEHOLDER
export function useAccountDeletionWatcher(): void {}
