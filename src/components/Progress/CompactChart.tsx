// PLACEHOLDER
import type { ChartPoint } from '@doorstep/core';

export function CompactChart(_props: { points: readonly ChartPoint[] }): null {
  return null;
}
