// PLACEHOLDER
export function DogSwitcher(_props: {
  variant: 'header' | 'compact' | 'compactOnHero';
  caption?: string;
}): null {
  return null;
}
