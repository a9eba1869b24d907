import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DogAvatar } from '../../components/Dog/DogAvatar';
import {
  Button,
  Column,
  EmptyState,
  Row,
  Screen,
  Skeleton,
  Text,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useAuthSession } from '../../hooks/useAuthSession';

export function RestoringScreen(): ReactElement {
  const { sync } = useAccount();
  const { isSignInRequired, signOut } = useAuthSession();
  const { isSyncing, error } = useStore(sync.status);

  if (isSignInRequired) {
    return (
      <Screen>
        <EmptyState
          pose="sleeping"
          title="Please sign in again"
          description="Your sign-in ended before this phone could load your account."
        >
          <Button label="Back to sign-in" onPress={signOut} />
        </EmptyState>
      </Screen>
    );
  }
  if (error) {
    return (
      <Screen>
        <EmptyState
          pose="sleeping"
          title="We couldn’t load your account"
          description="Nothing is lost. This phone needs a connection once, and after that it works offline."
        >
          <Button
            label="Try again"
            isLoading={isSyncing}
            onPress={sync.requestSync}
          />
          <Button label="Sign out" variant="plain" onPress={signOut} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <Row gap="md" aria-live="polite">
        <DogAvatar />
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            Just a moment
          </Text>
          <Text role="heading" variant="heading">
            Loading your account…
          </Text>
        </Column>
      </Row>
      <Skeleton height={300} radius="hero" />
      <Skeleton height={140} />
      <Skeleton height={84} />
    </Screen>
  );
}
