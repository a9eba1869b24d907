import {
  formatDuration,
  OUTCOME_LABELS,
  SESSION_TYPE_LABELS,
  type LocalDate,
} from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTCOME_MARKS } from '../../components/Session/outcomeIcons';
import { Icon, ListRow, Row, Text } from '../../components/ui';
import { formatRelativeDate } from '../../format/dates';
import { useIsSessionSynced } from '../../hooks/progress/useIsSessionSynced';
import { colors, radii, spacing } from '../../theme';
import type { HistoryEntry } from './progressData';

const UNSYNCED_LABEL = 'Not synced';

interface Props {
  entry: HistoryEntry;
  currentDate: LocalDate;
  isFirst: boolean;
  isLast: boolean;
}

function UnsyncedMark(): ReactElement {
  return (
    <Row gap="xs">
      <Icon icon={CloudOff} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {UNSYNCED_LABEL}
      </Text>
    </Row>
  );
}

/** Draws its own part of the card, because a virtualized list has no parent view for its rows. */
export function HistoryRow({
  entry: { session, isSuperseded },
  currentDate,
  isFirst,
  isLast,
}: Props): ReactElement {
  const navigation = useNavigation();
  const isSynced = useIsSessionSynced(session.id);
  const { outcome } = session;
  const title =
    session.type === 'absence'
      ? formatDuration(session.actualSec)
      : `${SESSION_TYPE_LABELS.predeparture}, level ${session.predepartureLevel}`;
  const subtitle = [
    formatRelativeDate(session.date, currentDate),
    outcome ? OUTCOME_LABELS[outcome] : 'Not logged',
    ...(isSuperseded ? ['Not counted'] : []),
  ].join(' · ');

  return (
    <View
      testID="history-row"
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
    >
      <View style={isFirst && styles.clippedSeparator}>
        <ListRow
          icon={outcome ? OUTCOME_MARKS[outcome] : NotebookPen}
          tone={outcome && !isSuperseded ? outcome : 'neutral'}
          title={title}
          subtitle={subtitle}
          trailing={!isSynced && <UnsyncedMark />}
          accessibilityLabel={
            isSynced ? undefined : `${title}, ${subtitle}, ${UNSYNCED_LABEL}`
          }
          onPress={() =>
            navigation.navigate('SessionDetail', { sessionId: session.id })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  clippedSeparator: { marginTop: -1 },
});
