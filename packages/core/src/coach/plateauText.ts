import type { Plateau } from '../insights/plateau';
import { formatDuration } from '../time/duration';

export function describePlateau(plateau: Plateau, dogName: string): string {
  const position =
    plateau.type === 'absence'
      ? `around ${formatDuration(plateau.durationSec)}`
      : `at level ${plateau.level}`;
  return `${dogName} has stayed ${position} for the last ${plateau.sessionCount} sessions.`;
}
