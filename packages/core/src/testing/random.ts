const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
const DISCARDED_VALUE_COUNT = 4;

/** Returns a Park–Miller generator of values in (0, 1). */
export function createSeededRandom(seed: number): () => number {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const getNextValue = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  // The first values of nearby seeds are correlated.
  for (let index = 0; index < DISCARDED_VALUE_COUNT; index += 1) {
    getNextValue();
  }
  return getNextValue;
}
