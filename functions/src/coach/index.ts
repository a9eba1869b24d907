import type { Dependencies } from '../dependencies';

export function createCoachFunctions(_dependencies: Dependencies): Record<string, unknown> {
  return {};
}
