import { buildDog } from '@doorstep/core/testing';
import { assignPaletteIndexes } from './assignPaletteIndexes';

const FIRST_DOG = { id: 'first', createdAt: 10 };
const SECOND_DOG = { id: 'second', createdAt: 20 };

function getIndexes(dogFields) {
  return Object.fromEntries(assignPaletteIndexes(dogFields.map(buildDog)));
}

it('assigns indexes in createdAt order', () => {
  expect(getIndexes([SECOND_DOG, FIRST_DOG])).toEqual({ first: 0, second: 1 });
});

it('orders dogs with an equal createdAt by id', () => {
  expect(getIndexes([{ id: 'b' }, { id: 'a' }])).toEqual({ a: 0, b: 1 });
});

it('keeps the index of a dog when an older one is deleted', () => {
  expect(getIndexes([{ ...FIRST_DOG, deletedAt: 30 }, SECOND_DOG]).second).toBe(
    1,
  );
});

it('reuses the index of a dog that was deleted earlier', () => {
  const dogFields = [
    { ...FIRST_DOG, deletedAt: 30 },
    SECOND_DOG,
    { id: 'third', createdAt: 40 },
  ];
  expect(getIndexes(dogFields).third).toBe(0);
});
