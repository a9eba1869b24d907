import { getPricePerMonth, type Product } from '@doorstep/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { withTimeout } from '../../api/withTimeout';
import { BillingError } from '../../services/billing';
import { useServices } from '../../services/Services';
import { useIsOnline } from '../useIsOnline';

/** Loads at least one product, lowest price per month first. Idle while offline. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    enabled: useIsOnline(),
    async queryFn() {
      const products = await withTimeout(billing.getProducts());
      if (products.length === 0) {
        throw new BillingError('unavailable', 'the store lists no products');
      }
      return [...products].sort(
        (first, second) => getPricePerMonth(first) - getPricePerMonth(second),
      );
    },
  });
}
