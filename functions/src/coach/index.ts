import type { Dependencies } from '../dependencies';
import { createCoachReply } from './coachReply';

export function createCoachFunctions(
  dependencies: Dependencies,
): Record<string, unknown> {
  return { coachReply: createCoachReply(dependencies) };
}
