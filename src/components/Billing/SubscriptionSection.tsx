import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useCheckout } from '../../hooks/billing/useCheckout';
import { colors } from '../../theme';
import { ListGroup, ListRow } from '../ui';
import { CheckoutNotice } from './CheckoutNotice';
import { useSubscriptionSummary } from './useSubscriptionSummary';

export function SubscriptionSection(): ReactElement {
  const navigation = useNavigation();
  const summary = useSubscriptionSummary();
  const checkout = useCheckout();

  return (
    <>
      <ListGroup title="Subscription">
        <ListRow
          {...summary}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon={RotateCcw}
          title="Restore purchases"
          trailing={
            checkout.isRunning && <ActivityIndicator color={colors.info} />
          }
          onPress={() => checkout.startCheckout('restore')}
        />
      </ListGroup>
      <CheckoutNotice checkout={checkout} />
    </>
  );
}
