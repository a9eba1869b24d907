import { getPlanTarget, type Dog } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DogSleeping } from '../../assets/illustrations/DogSleeping';
import { DogPaletteProvider } from '../../components/Dog/DogPaletteProvider';
import { formatTarget } from '../../components/Session/formatTarget';
import { Column, HeroBackground, Text } from '../../components/ui';
import { useOptionalActiveDog } from '../../hooks/useActiveDog';
import { useDayStatus } from '../../hooks/useDayStatus';
import { usePlan } from '../../hooks/usePlan';
import { radii, spacing } from '../../theme';

const MAX_LARGE_TITLE_LENGTH = 30;

function HeroContent({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  const window = useWindowDimensions();
  return (
    <>
      <DogSleeping width={window.height * 0.22} />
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

function DogHeroContent({ dog }: { dog: Dog }): ReactElement {
  const target = formatTarget(getPlanTarget(usePlan(dog)));
  const day = useDayStatus(dog.id).completedSession ? 'Tomorrow' : 'Today';
  return (
    <DogPaletteProvider dogId={dog.id}>
      <HeroContent
        title={`Keep ${dog.name}’s plan going`}
        subtitle={`${day}’s step is ready: ${target}.`}
      />
    </DogPaletteProvider>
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
      {dog ? (
        <DogHeroContent dog={dog} />
      ) : (
        <HeroContent
          title="A calmer dog, day by day"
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
