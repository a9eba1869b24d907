import { buildChartPoints, type Dog } from '@doorstep/core';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ConnectionBanner } from '../../components/Account/ConnectionBanner';
import { Button, EmptyState } from '../../components/ui';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useSessions } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { HistoryRow } from './HistoryRow';
import { buildHistoryEntries, type HistoryEntry } from './progressData';
import { ProgressOverview } from './ProgressOverview';
import { TodayButton } from './TodayButton';

/** Bounds the rows that a list without a measured height, such as a hidden one, renders. */
const HISTORY_PAGE_SIZE = 20;

function EmptyProgress({ dog }: { dog: Dog }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
      <ConnectionBanner />
      <EmptyState
        title={`${dog.name}’s chart starts today`}
        description="Every session you log adds a point, so you can see the trend through the ups and downs."
      >
        <TodayButton />
        <Button
          label="Import earlier sessions"
          variant="plain"
          onPress={() =>
            navigation.navigate('ImportHistory', { dogId: dog.id })
          }
        />
      </EmptyState>
    </ScrollView>
  );
}

export function ProgressList({ dog }: { dog: Dog }): ReactElement {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const [rowCount, setRowCount] = useState(HISTORY_PAGE_SIZE);
  const sessions = useSessions(dog.id);
  const points = useMemo(
    () => buildChartPoints(dog, sessions),
    [dog, sessions],
  );
  const entries = useMemo(
    () => buildHistoryEntries(sessions, points),
    [sessions, points],
  );
  const listRef = useRef<FlashListRef<HistoryEntry>>(null);
  useScrollToTop(listRef);

  function showNextPage(): void {
    if (navigation.isFocused() && rowCount < entries.length) {
      setRowCount(rowCount + HISTORY_PAGE_SIZE);
    }
  }

  if (entries.length === 0) {
    return <EmptyProgress dog={dog} />;
  }
  return (
    <FlashList
      ref={listRef}
      data={entries.slice(0, rowCount)}
      onEndReached={showNextPage}
      onEndReachedThreshold={1}
      keyExtractor={entry => entry.session.id}
      renderItem={({ item, index }) => (
        <HistoryRow
          entry={item}
          currentDate={currentDate}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
      ListHeaderComponent={
        <ProgressOverview
          dog={dog}
          sessions={sessions}
          points={points}
          currentDate={currentDate}
        />
      }
      // Anchoring to a row would scroll the chart away when a session is prepended.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1 },
});
