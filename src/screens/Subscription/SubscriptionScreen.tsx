import type { ReactElement } from 'react';
import { DogSitting } from '../../assets/illustrations/DogSitting';
import { BenefitList } from '../../components/Billing/BenefitList';
import {
  CANCELLATION_STEPS,
  formatExpiryDate,
} from '../../components/Billing/billingText';
import { CheckoutLinks } from '../../components/Billing/CheckoutLinks';
import { CheckoutNotice } from '../../components/Billing/CheckoutNotice';
import { ManageSubscriptionButton } from '../../components/Billing/ManageSubscriptionButton';
import { useSubscriptionSummary } from '../../components/Billing/useSubscriptionSummary';
import {
  Button,
  Column,
  HeroCard,
  IconTile,
  Row,
  Screen,
  ScreenHeader,
  Text,
  TitledCard,
} from '../../components/ui';
import { useCheckout } from '../../hooks/billing/useCheckout';
import {
  useCachedEntitlement,
  useSubscriptionStatus,
} from '../../hooks/billing/useEntitlement';
import type { StackScreenProps } from '../../navigators/routes';

function StatusHero(): ReactElement {
  const { icon, title, subtitle } = useSubscriptionSummary();
  return (
    <HeroCard>
      <Row gap="md">
        <Column isFlexible gap="xs">
          <IconTile icon={icon} tone="hero" />
          <Text role="heading" variant="heading" color="onHero">
            {title}
          </Text>
          <Text color="onHeroSecondary">{subtitle}</Text>
        </Column>
        <DogSitting width={84} />
      </Row>
    </HeroCard>
  );
}

export function SubscriptionScreen({
  navigation,
}: StackScreenProps<'Subscription'>): ReactElement {
  const status = useSubscriptionStatus();
  const expiresAt = useCachedEntitlement()?.expiresAt;
  const checkout = useCheckout();
  const hasPaid = status === 'subscribed' || status === 'verifying';

  const footer = (
    <>
      <CheckoutNotice checkout={checkout} />
      {!hasPaid && status !== 'loading' && (
        <Button
          label="See subscriptions"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <CheckoutLinks checkout={checkout} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Subscription" />} footer={footer}>
      <StatusHero />
      {status === 'subscribed' && expiresAt !== undefined && (
        <TitledCard title={`Renewal date: ${formatExpiryDate(expiresAt)}`}>
          <Text color="textSecondary">
            It renews unless it’s been canceled at least 24 hours before. Either
            way, you keep everything until that date.
          </Text>
        </TitledCard>
      )}
      {hasPaid && (
        <TitledCard title="How to cancel">
          <Text color="textSecondary">
            {CANCELLATION_STEPS} Deleting the app or your account doesn’t cancel
            it.
          </Text>
          <ManageSubscriptionButton />
        </TitledCard>
      )}
      <TitledCard title={hasPaid ? 'What’s included' : 'With a subscription'}>
        <BenefitList />
      </TitledCard>
      <TitledCard title="Always free">
        <Text color="textSecondary">
          Viewing, editing, exporting and deleting your history, and advice on
          when to see a vet.
        </Text>
      </TitledCard>
    </Screen>
  );
}
