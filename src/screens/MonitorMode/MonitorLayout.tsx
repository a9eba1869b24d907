import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Screen, ScreenHeader, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { UploadNotes } from './UploadNotes';

interface Props {
  /** Fills the remaining height. */
  picture: ReactNode;
  title: string;
  description: string;
  footer?: ReactNode;
  /** `MonitorNote` elements, shown above the uploads. */
  children?: ReactNode;
}

export function MonitorLayout({
  picture,
  title,
  description,
  footer,
  children,
}: Props): ReactElement {
  return (
    <Screen
      background="hero"
      header={
        <ScreenHeader
          leadingAction="close"
          color="onHero"
          title="Monitor mode"
        />
      }
      footer={footer}
    >
      {picture}
      <Column gap="sm" aria-live="polite" style={styles.status}>
        <Text role="heading" variant="title" color="onHero" align="center">
          {title}
        </Text>
        <Text color="onHeroSecondary" align="center">
          {description}
        </Text>
      </Column>
      <Column gap="sm">
        {children}
        <UploadNotes />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
});
