import { createAccountFunctions } from './account';
import { createBillingFunctions } from './billing';
import { createClipFunctions } from './clips';
import { createCoachFunctions } from './coach';
import type { Dependencies } from './dependencies';

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(
  dependencies: Dependencies,
): Record<string, unknown> {
  return {
    ...createAccountFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createClipFunctions(dependencies),
    ...createCoachFunctions(dependencies),
  };
}
