import { computeStreak, type Dog, type LocalDate } from '@doorstep/core';
import Flame from 'lucide-react-native/icons/flame';
import { useMemo, type ReactElement } from 'react';
import { DogSwitcher } from '../../components/Dog/DogSwitcher';
import { Pill, Row } from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useSessions } from '../../hooks/useRecords';

export function TodayHeader({
  dog,
  currentDate,
}: {
  dog: Dog;
  currentDate: LocalDate;
}): ReactElement {
  const sessions = useSessions(dog.id);
  const streakDayCount = useMemo(
    () => computeStreak(sessions, currentDate),
    [sessions, currentDate],
  );
  return (
    <Row justify="space-between" isWrapping>
      <DogSwitcher variant="header" caption={formatDate(currentDate, 'full')} />
      {streakDayCount > 0 ? (
        <Pill tone="mild" icon={Flame} label={`${streakDayCount}-day streak`} />
      ) : (
        <Pill tone="neutral" icon={Flame} label="Start a streak" />
      )}
    </Row>
  );
}
