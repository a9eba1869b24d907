import {
  getSavingsPercent,
  PRODUCT_TERMS,
  type ProductId,
} from '@doorstep/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { BenefitList } from '../../components/Billing/BenefitList';
import {
  formatPrice,
  RENEWAL_TERMS,
} from '../../components/Billing/billingText';
import { CheckoutLinks } from '../../components/Billing/CheckoutLinks';
import { CheckoutNotice } from '../../components/Billing/CheckoutNotice';
import { Button, Column, Text } from '../../components/ui';
import type { Checkout } from '../../hooks/billing/useCheckout';
import { useProducts } from '../../hooks/billing/useProducts';
import { PaywallLayout } from './PaywallLayout';
import { ProductOption } from './ProductOption';
import { ProductsFallback } from './ProductsFallback';

/** In a shorter window the products come first, so that both are seen before buying. */
const FULL_LAYOUT_MIN_HEIGHT = 760;

export function PaywallOffer({
  checkout,
}: {
  checkout: Checkout;
}): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < FULL_LAYOUT_MIN_HEIGHT;
  const productsQuery = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const products = productsQuery.data ?? [];
  const selected = products.find(({ id }) => id === selectedId) ?? products[0];

  const footer = (
    <>
      <CheckoutNotice checkout={checkout} />
      <Button
        label={
          selected
            ? `Subscribe for ${formatPrice(selected.price, selected.currencyCode)}`
            : 'Subscribe'
        }
        isDisabled={!selected}
        isLoading={checkout.isRunning}
        onPress={() => selected && checkout.startCheckout(selected.id)}
      />
      <Column>
        <Text variant="caption" color="textSecondary" align="center">
          {selected
            ? `Renews every ${PRODUCT_TERMS[selected.id].periodLabel} until you cancel.`
            : 'Renews until you cancel.'}
        </Text>
        <CheckoutLinks checkout={checkout} />
      </Column>
    </>
  );

  return (
    <PaywallLayout footer={footer}>
      {!isCompact && <BenefitList />}
      {selected ? (
        <Column gap="md" role="radiogroup" aria-label="Subscription term">
          {products.map(product => (
            <ProductOption
              key={product.id}
              product={product}
              savingsPercent={getSavingsPercent(product, products)}
              isSelected={product === selected}
              onPress={() => !checkout.isRunning && setSelectedId(product.id)}
            />
          ))}
        </Column>
      ) : (
        <ProductsFallback query={productsQuery} />
      )}
      {isCompact && <BenefitList />}
      <Text variant="caption" color="textSecondary" align="center">
        {RENEWAL_TERMS}
      </Text>
    </PaywallLayout>
  );
}
