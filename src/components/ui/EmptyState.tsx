import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogSitting } from '../../assets/illustrations/DogSitting';
import { DogSleeping } from '../../assets/illustrations/DogSleeping';
import { colors, radii, spacing } from '../../theme';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  description: string;
  pose?: 'sitting' | 'sleeping';
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  description,
  pose = 'sitting',
  children,
}: Props): ReactElement {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <View style={styles.backdrop}>
        {pose === 'sitting' ? (
          <DogSitting width={140} />
        ) : (
          <DogSleeping width={168} />
        )}
      </View>
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  backdrop: {
    width: 200,
    height: 200,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.infoSoft,
  },
});
