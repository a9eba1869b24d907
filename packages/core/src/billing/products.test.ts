import { getSavingsPercent } from './products';

function buildProduct(id, price) {
  return { id, price, currencyCode: 'USD' };
}

it.each([
  [33, 14.99, 29.99],
  [20, 10, 24],
  [16, 10, 25],
  [0, 10, 35],
  [0, 0, 35],
])(
  'returns %d for %d a month and %d for three',
  (expected, monthlyPrice, threeMonthPrice) => {
    const threeMonth = buildProduct('threeMonth', threeMonthPrice);
    const products = [buildProduct('monthly', monthlyPrice), threeMonth];
    expect(getSavingsPercent(threeMonth, products)).toBe(expected);
  },
);

it('returns 0 without a monthly product', () => {
  const threeMonth = buildProduct('threeMonth', 29.99);
  expect(getSavingsPercent(threeMonth, [threeMonth])).toBe(0);
});
