import type { LocalDate } from '@doorstep/core';
import type { ReactElement } from 'react';
import { DogSleeping } from '../../assets/illustrations/DogSleeping';
import { Card, Column, Text } from '../../components/ui';
import { formatDate } from '../../format/dates';
import { TodayButton } from './TodayButton';

interface Props {
  dogName: string;
  dayCount: number;
  /** The date of the latest logged session, when there is one. */
  latestDate: LocalDate | undefined;
}

export function EmptyPeriodCard({
  dogName,
  dayCount,
  latestDate,
}: Props): ReactElement {
  return (
    <Card>
      <Column gap="lg">
        <Column gap="sm" align="center">
          <DogSleeping width={168} />
          <Text role="heading" variant="cardTitle" align="center">
            {latestDate
              ? `No results in the last ${dayCount} days`
              : 'Nothing to chart yet'}
          </Text>
          <Text color="textSecondary" align="center">
            {latestDate
              ? `The last one was on ${formatDate(latestDate, 'withYear')}. Breaks happen, and one easy session gets ${dogName} going again.`
              : `Open the session below and log how ${dogName} did. That adds the first point.`}
          </Text>
        </Column>
        {latestDate !== undefined && <TodayButton />}
      </Column>
    </Card>
  );
}
