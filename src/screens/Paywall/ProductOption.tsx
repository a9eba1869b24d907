import { getPricePerMonth, PRODUCT_TERMS, type Product } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice } from '../../components/Billing/billingText';
import {
  ChoiceCard,
  Column,
  Pill,
  Row,
  SelectionMark,
  Text,
} from '../../components/ui';
import { spacing } from '../../theme';

interface Props {
  product: Product;
  savingsPercent: number;
  isSelected: boolean;
  onPress(): void;
}

export function ProductOption({
  product,
  savingsPercent,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { label, monthCount } = PRODUCT_TERMS[product.id];
  const price = formatPrice(product.price, product.currencyCode);
  const description =
    monthCount === 1
      ? 'Billed every month'
      : `${formatPrice(getPricePerMonth(product), product.currencyCode)} a month`;
  return (
    <ChoiceCard
      role="radio"
      accessibilityLabel={`${label}, ${price}, ${description}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row gap="md" style={styles.content}>
        <SelectionMark isSelected={isSelected} />
        <Row isFlexible isWrapping>
          <Column style={styles.term}>
            <Text variant="cardTitle">{label}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </Column>
          <Row isWrapping justify="flex-end" style={styles.price}>
            {savingsPercent > 0 && (
              <Pill tone="calm" label={`Save ${savingsPercent}%`} />
            )}
            <Text variant="cardTitle">{price}</Text>
          </Row>
        </Row>
      </Row>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs },
  term: { maxWidth: '100%' },
  price: { flexGrow: 1, flexBasis: '45%', rowGap: 0 },
});
