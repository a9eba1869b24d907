import type { Dependencies } from '../dependencies';

export function createClipFunctions(_dependencies: Dependencies): Record<string, unknown> {
  return {};
}
