interface Point {
  x: number;
  y: number;
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the lower median, which is always one of `values`. */
export function getLowerMedian(values: readonly number[]): number | undefined {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)];
}

/** Returns the least-squares slope. `points` must have two distinct `x` values. */
export function computeSlope(points: readonly Point[]): number {
  const meanX = getMean(points.map(({ x }) => x));
  const meanY = getMean(points.map(({ y }) => y));
  return (
    getMean(points.map(({ x, y }) => (x - meanX) * (y - meanY))) /
    getMean(points.map(({ x }) => (x - meanX) ** 2))
  );
}

function countCombinations(itemCount: number, chosenCount: number): number {
  let combinationCount = 1;
  for (let index = 0; index < chosenCount; index += 1) {
    combinationCount *= (itemCount - index) / (index + 1);
  }
  return combinationCount;
}

export interface Sample {
  size: number;
  eventCount: number;
}

/** One-sided Fisher's exact test of a higher event rate in `group` than in `control`. */
export function computeFisherPValue(group: Sample, control: Sample): number {
  const totalEventCount = group.eventCount + control.eventCount;
  const maxEventCount = Math.min(group.size, totalEventCount);
  let tailCount = 0;
  for (let count = group.eventCount; count <= maxEventCount; count += 1) {
    tailCount +=
      countCombinations(group.size, count) *
      countCombinations(control.size, totalEventCount - count);
  }
  return (
    tailCount / countCombinations(group.size + control.size, totalEventCount)
  );
}
