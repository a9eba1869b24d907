import {
  formatDuration,
  MAX_PREDEPARTURE_LEVEL,
  MIN_PREDEPARTURE_LEVEL,
  OUTCOME_LABELS,
  SESSION_TYPE_LABELS,
  type Session,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OUTCOME_FACES } from '../../components/Session/outcomeIcons';
import { Card, Column, Pill, Row, Text } from '../../components/ui';
import { formatTime } from '../../format/dates';
import { spacing } from '../../theme';
import { AbsenceTimeline } from './AbsenceTimeline';

function Figure({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Column accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="cardTitle">{value}</Text>
    </Column>
  );
}

function AbsenceFigures({ session }: { session: Session }): ReactElement {
  const { plannedSec, actualSec, firstSignSec } = session;
  return (
    <Row gap="md" isWrapping>
      <Figure label="Planned" value={formatDuration(plannedSec)} />
      <Figure label="Actual" value={formatDuration(actualSec)} />
      {firstSignSec !== undefined && (
        <Figure label="First sign" value={formatDuration(firstSignSec)} />
      )}
    </Row>
  );
}

function PredepartureFigures({ session }: { session: Session }): ReactElement {
  const { predepartureLevel = MIN_PREDEPARTURE_LEVEL, completedCueCount } =
    session;
  return (
    <Row gap="md" isWrapping>
      <Figure
        label="Level"
        value={`${predepartureLevel} of ${MAX_PREDEPARTURE_LEVEL}`}
      />
      {completedCueCount !== undefined && (
        <Figure
          label="Repetitions done"
          value={`${completedCueCount} of ${session.reps * predepartureLevel}`}
        />
      )}
    </Row>
  );
}

export function ResultCard({ session }: { session: Session }): ReactElement {
  const { type, outcome, importedAt, startedAt } = session;
  return (
    <Card style={styles.card}>
      <Row align="flex-start" justify="space-between" isWrapping>
        <Column style={styles.heading}>
          <Text role="heading" variant="cardTitle">
            {SESSION_TYPE_LABELS[type]}
          </Text>
          <Text variant="caption" color="textSecondary">
            {importedAt === undefined
              ? `Started at ${formatTime(startedAt)}`
              : 'From your spreadsheet'}
          </Text>
        </Column>
        {outcome ? (
          <Pill
            tone={outcome}
            icon={OUTCOME_FACES[outcome]}
            label={OUTCOME_LABELS[outcome]}
          />
        ) : (
          <Pill tone="neutral" label="Not logged" />
        )}
      </Row>
      {type === 'absence' ? (
        <AbsenceFigures session={session} />
      ) : (
        <PredepartureFigures session={session} />
      )}
      {type === 'absence' && outcome && (
        <AbsenceTimeline session={session} outcome={outcome} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexShrink: 1 },
  figure: { flexGrow: 1 },
});
