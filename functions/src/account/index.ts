import type { Dependencies } from '../dependencies';

export function createAccountFunctions(
  _dependencies: Dependencies,
): Record<string, unknown> {
  return {};
}
