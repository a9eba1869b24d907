import type { ReactElement, ReactNode } from 'react';
import { Column, FadeIn, HeroCard, Text } from '../../components/ui';
import { durations } from '../../theme';

interface Props {
  illustration: ReactElement;
  title: string;
  description: string;
  children: ReactNode;
}

/** The hero card for a session that has started. */
export function StatusCard({
  illustration,
  title,
  description,
  children,
}: Props): ReactElement {
  return (
    <HeroCard>
      <FadeIn key={title} durationMs={durations.longMs}>
        <Column gap="sm" align="center">
          {illustration}
          <Text role="heading" variant="heading" color="onHero" align="center">
            {title}
          </Text>
          <Text color="onHeroSecondary" align="center">
            {description}
          </Text>
        </Column>
      </FadeIn>
      {children}
    </HeroCard>
  );
}
