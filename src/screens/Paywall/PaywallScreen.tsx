import type { ReactElement } from 'react';
import { useCheckout } from '../../hooks/billing/useCheckout';
import { useSubscriptionStatus } from '../../hooks/billing/useEntitlement';
import { PaywallOffer } from './PaywallOffer';
import { PurchaseConfirmation } from './PurchaseConfirmation';

export function PaywallScreen(): ReactElement {
  const status = useSubscriptionStatus();
  const checkout = useCheckout();

  if (status === 'subscribed') {
    return <PurchaseConfirmation isVerified />;
  }
  if (status === 'verifying' && !checkout.isRunning) {
    return <PurchaseConfirmation isVerified={false} />;
  }
  return <PaywallOffer checkout={checkout} />;
}
