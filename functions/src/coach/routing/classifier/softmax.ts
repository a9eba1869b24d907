/** Converts logits to probabilities in place, since training calls it for every example. */
export function applySoftmax(values: Float64Array): void {
  let totalOdds = 0;
  for (let index = 0; index < values.length; index += 1) {
    const odds = Math.exp(values[index] ?? 0);
    values[index] = odds;
    totalOdds += odds;
  }
  for (let index = 0; index < values.length; index += 1) {
    values[index] = (values[index] ?? 0) / totalOdds;
  }
}
