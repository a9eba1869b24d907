import type { ProductId } from './entitlement';

export interface Product {
  id: ProductId;
  /** The price of one term, in the currency's major unit. */
  price: number;
  /** An ISO 4217 code. */
  currencyCode: string;
}

interface ProductTerm {
  label: string;
  /** Completes "every …". */
  periodLabel: string;
  monthCount: number;
}

export const PRODUCT_TERMS: Record<ProductId, ProductTerm> = {
  monthly: { label: 'Monthly', periodLabel: 'month', monthCount: 1 },
  threeMonth: {
    label: 'Three months',
    periodLabel: 'three months',
    monthCount: 3,
  },
};

export function getPricePerMonth({ id, price }: Product): number {
  return price / PRODUCT_TERMS[id].monthCount;
}

/** Compares with the monthly product, and rounds down so that no saving is overstated. */
export function getSavingsPercent(
  product: Product,
  products: readonly Product[],
): number {
  const monthly = products.find(({ id }) => id === 'monthly');
  if (!monthly?.price || monthly.currencyCode !== product.currencyCode) {
    return 0;
  }
  const percent = 100 * (1 - getPricePerMonth(product) / monthly.price);
  // `toFixed` removes floating-point error: 1 - 8 / 10 evaluates to 0.1999….
  return Math.max(0, Math.floor(Number(percent.toFixed(6))));
}
