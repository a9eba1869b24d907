import type { Dog } from '@doorstep/core';

/**
 * Maps each dog's id to the lowest index that was unused when the dog was
 * created. `dogs` must include the deleted ones, so that a deletion changes no
 * other dog's index.
 */
export function assignPaletteIndexes(
  dogs: readonly Dog[],
): Map<string, number> {
  const sortedDogs = [...dogs].sort(
    (first, second) =>
      first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
  const indexesByDogId = new Map<string, number>();
  for (const dog of sortedDogs) {
    const usedIndexes = sortedDogs
      .filter(({ deletedAt = Infinity }) => deletedAt > dog.createdAt)
      .map(({ id }) => indexesByDogId.get(id));
    let paletteIndex = 0;
    while (usedIndexes.includes(paletteIndex)) {
      paletteIndex += 1;
    }
    indexesByDogId.set(dog.id, paletteIndex);
  }
  return indexesByDogId;
}
