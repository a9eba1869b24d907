import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  description: string;
}

export function ScreenIntro({ title, description }: Props): ReactElement {
  return (
    <Column gap="xs" style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{description}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.xs },
});
