// PLACEHOLDER
export function usePaidAccess(): boolean {
  return true;
}

export function useCanStartSession(): boolean {
  return true;
}
