import {
  describePlanTarget,
  describeRedFlag,
  filterRecentDays,
  findNoteRedFlags,
  formatCount,
  type Dog,
  type Session,
} from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Button, EmptyState, ScreenIntro } from '../../components/ui';
import { VetAdviceCard } from '../../components/Vet/VetAdviceCard';
import { formatDate } from '../../format/dates';
import { useCurrentDate } from '../../hooks/useClockValue';
import { usePlan } from '../../hooks/usePlan';
import { ImportLayout } from './ImportLayout';

/** A red flag in an older imported note does not show vet advice. */
const RED_FLAG_DAY_COUNT = 30;

interface Props {
  dog: Dog;
  importedSessions: readonly Session[];
}

export function DoneStep({ dog, importedSessions }: Props): ReactElement {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const plan = usePlan(dog);
  const [noteRedFlag] = useMemo(
    () =>
      findNoteRedFlags(
        filterRecentDays(importedSessions, currentDate, RED_FLAG_DAY_COUNT),
      ),
    [importedSessions, currentDate],
  );

  function openTab(screen: 'Today' | 'Progress'): void {
    navigation.navigate('Home', { screen }, { pop: true });
  }

  const footer = (
    <>
      <Button label="Go to Today" onPress={() => openTab('Today')} />
      <Button
        label="See the chart"
        variant="secondary"
        onPress={() => openTab('Progress')}
      />
    </>
  );

  const confirmation = {
    title: `${formatCount(importedSessions.length, 'session')} imported`,
    description: `All that work counts. ${dog.name}’s plan continues at ${describePlanTarget(plan)}.`,
  };

  return (
    <ImportLayout footer={footer}>
      {noteRedFlag ? (
        <>
          <ScreenIntro {...confirmation} />
          <VetAdviceCard
            dog={dog}
            title={`About your note from ${formatDate(noteRedFlag.date, 'short')}`}
            reason={describeRedFlag(noteRedFlag.redFlag, dog.name)}
          />
        </>
      ) : (
        <EmptyState pose="sleeping" {...confirmation} />
      )}
    </ImportLayout>
  );
}
