import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Checkout } from '../../hooks/billing/useCheckout';
import { Row, TextLink } from '../ui';

export function CheckoutLinks({
  checkout,
}: {
  checkout: Checkout;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="lg" justify="center" isWrapping>
      <TextLink
        label="Restore"
        onPress={() => checkout.startCheckout('restore')}
      />
      <TextLink label="Terms" onPress={() => navigation.navigate('Terms')} />
      <TextLink
        label="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Row>
  );
}
