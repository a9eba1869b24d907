import type { Dependencies } from '../dependencies';

export function createBillingFunctions(
  _dependencies: Dependencies,
): Record<string, unknown> {
  return {};
}
