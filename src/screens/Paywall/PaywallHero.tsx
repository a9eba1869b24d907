import { getPlanTarget, type Dog } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DogSleeping } from '../../assets/illustrations/DogSleeping';
import { formatTarget } from '../../components/Session/formatTarget';
import { Column, HeroBackground, Text } from '../../components/ui';
import { useOptionalActiveDog } from '../../hooks/useActiveDog';
import { useDayStatus } from '../../hooks/useDayStatus';
import { usePlan } from '../../hooks/usePlan';
import { radii, spacing } from '../../theme';

const MAX_LARGE_TITLE_LENGTH = 30;

function Headline({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <>
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        color="onHero"
        align="center"
      >
        {title}
      </Text>
      <Text color="onHeroSecondary" align="center">
        {subtitle}
      </Text>
    </>
  );
}

function DogHeadline({ dog }: { dog: Dog }): ReactElement {
  const target = formatTarget(getPlanTarget(usePlan(dog)));
  const day = useDayStatus(dog.id).completedSession ? 'Tomorrow' : 'Today';
  return (
    <Headline
      title={`Keep ${dog.name}’s plan going`}
      subtitle={`${day}’s step is ready: ${target}.`}
    />
  );
}

export function PaywallHero(): ReactElement {
  const dog = useOptionalActiveDog();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.hero, { paddingTop: insets.top + window.height * 0.05 }]}
    >
      <HeroBackground />
      <DogSleeping width={window.height * 0.22} />
      {dog ? (
        <DogHeadline dog={dog} />
      ) : (
        <Headline
          title={'A calmer dog, day\u00A0by\u00A0day'}
          subtitle="One subscription covers all your dogs."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
});
