import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DogSwitcher } from '../../components/Dog/DogSwitcher';
import { ShareMenuButton } from '../../components/History/ShareMenuButton';
import { Row, Screen, Text } from '../../components/ui';
import { useActiveDog } from '../../hooks/useActiveDog';
import { sizes, spacing } from '../../theme';
import { ProgressList } from './ProgressList';

export function ProgressScreen(): ReactElement {
  const dog = useActiveDog();
  const header = (
    <Row gap="xs" style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        Progress
      </Text>
      <DogSwitcher variant="compact" />
      <ShareMenuButton dog={dog} />
    </Row>
  );
  // The key resets the period, the selected point and the scroll position for each dog.
  return (
    <Screen edges={['top']} header={header} isScrollable={false}>
      <ProgressList key={dog.id} dog={dog} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 0, marginRight: spacing.sm },
});
