import type { ReactElement } from 'react';
import { DogPaletteProvider } from '../../components/Dog/DogPaletteProvider';
import { useCheckout } from '../../hooks/billing/useCheckout';
import { useSubscriptionStatus } from '../../hooks/billing/useEntitlement';
import { useOptionalActiveDog } from '../../hooks/useActiveDog';
import { PaywallOffer } from './PaywallOffer';
import { PurchaseConfirmation } from './PurchaseConfirmation';

function PaywallContent(): ReactElement {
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

export function PaywallScreen(): ReactElement {
  const dog = useOptionalActiveDog();
  return (
    <DogPaletteProvider dogId={dog?.id}>
      <PaywallContent />
    </DogPaletteProvider>
  );
}
