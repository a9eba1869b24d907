const MIN_POWER = 1e-12;

export function convertToDecibels(power: number): number {
  return 10 * Math.log10(Math.max(power, MIN_POWER));
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns 0 when `values` is empty. `quantile` is between 0 and 1. */
export function getQuantile(
  values: readonly number[],
  quantile: number,
): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round((values.length - 1) * quantile)] ?? 0;
}

/** Returns the range of `values` without the lowest and the highest tenth. */
export function getInterdecileRange(values: readonly number[]): number {
  return getQuantile(values, 0.9) - getQuantile(values, 0.1);
}

/** Clamps `value` to 0–1 and rounds it to two decimals. */
export function roundFraction(value: number): number {
  return Math.round(Math.min(1, Math.max(0, value)) * 100) / 100;
}
