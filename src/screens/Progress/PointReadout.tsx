import { OUTCOME_LABELS, type ChartPoint } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPointValue } from '../../components/Progress/chart/chartText';
import { Icon, IconButton, Row, Text, Touchable } from '../../components/ui';
import { formatDate } from '../../format/dates';
import { colors } from '../../theme';

interface Props {
  point: ChartPoint;
  onDismiss(): void;
}

/** Covers its parent, so that selecting a point does not move the chart under the finger. */
export function PointReadout({ point, onDismiss }: Props): ReactElement {
  const navigation = useNavigation();
  const result = point.isEarlyReturn
    ? 'Calm, back early'
    : OUTCOME_LABELS[point.outcome];
  const caption = `${formatDate(point.date, 'short')} · ${result}`;
  const value = formatPointValue(point);
  return (
    <Row align="flex-start" style={[StyleSheet.absoluteFill, styles.readout]}>
      <Touchable
        accessibilityLabel={`Open session: ${caption}, ${value}`}
        onPress={() =>
          navigation.navigate('SessionDetail', { sessionId: point.sessionId })
        }
        style={styles.link}
      >
        <Text variant="label" color={point.outcome} numberOfLines={1}>
          {caption}
        </Text>
        <Row gap="xs">
          <Text variant="title" numberOfLines={1}>
            {value}
          </Text>
          <Icon icon={ChevronRight} size={22} color="textSecondary" />
        </Row>
      </Touchable>
      <IconButton
        icon={X}
        color="textSecondary"
        accessibilityLabel="Clear selection"
        onPress={onDismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { backgroundColor: colors.card },
  link: { flex: 1 },
});
