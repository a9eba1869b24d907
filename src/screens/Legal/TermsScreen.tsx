// PLACEHOLDER
export function TermsScreen(): null {
  return null;
}
