import {
  formatDuration,
  formatForecast,
  MAX_PREDEPARTURE_LEVEL,
  type Insights,
  type Plan,
  type Totals,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../components/ui';
import { spacing } from '../../theme';

interface Figure {
  value: string;
  label: string;
}

/** Returns the most forward-looking figure that the history supports. */
function selectProgressFigure(
  { goal, bestTime }: Insights,
  plan: Plan,
): Figure | undefined {
  if (goal?.forecast) {
    return {
      value: formatForecast(goal.forecast),
      label: `to ${formatDuration(goal.goalSec)} goal`,
    };
  }
  if (bestTime) {
    return { value: formatDuration(bestTime.durationSec), label: 'best ever' };
  }
  if (plan.nextSessionType === 'predeparture') {
    const levelCount = MAX_PREDEPARTURE_LEVEL - plan.predepartureLevel + 1;
    return {
      value: String(levelCount),
      label: levelCount === 1 ? 'level to go' : 'levels to go',
    };
  }
  return undefined;
}

function SummaryTile({ value, label }: Figure): ReactElement {
  return (
    <Card accessible aria-label={`${value} ${label}`} style={styles.tile}>
      <Text variant="cardTitle">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

export function SummaryTiles({
  totals,
  insights,
  plan,
}: {
  /** For the selected period. */
  totals: Totals;
  insights: Insights;
  plan: Plan;
}): ReactElement {
  const outlookFigure = selectProgressFigure(insights, plan);
  return (
    <Row align="stretch" isWrapping>
      <SummaryTile
        value={String(totals.sessionCount)}
        label={totals.sessionCount === 1 ? 'session' : 'sessions'}
      />
      <SummaryTile value={`${totals.calmPercent}%`} label="calm" />
      {outlookFigure && <SummaryTile {...outlookFigure} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '24%', gap: 0, padding: spacing.md },
});
