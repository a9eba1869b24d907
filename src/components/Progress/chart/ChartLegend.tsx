import {
  OUTCOME_LABELS,
  OUTCOMES,
  SESSION_TYPE_LABELS,
  type Outcome,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { spacing } from '../../../theme';
import { Row, Text } from '../../ui';
import { OutcomeMarker } from './OutcomeMarker';

const SWATCH_SIZE = 14;
const SWATCH_RADIUS = 4.5;

function LegendItem({
  label,
  outcome,
  isHollow,
}: {
  label: string;
  outcome: Outcome;
  isHollow?: boolean;
}): ReactElement {
  return (
    <Row gap="xs">
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        <OutcomeMarker
          outcome={outcome}
          x={SWATCH_SIZE / 2}
          y={SWATCH_SIZE / 2}
          radius={SWATCH_RADIUS}
          isHollow={isHollow}
        />
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

export function ChartLegend({
  hasBaselineMarkers,
}: {
  hasBaselineMarkers: boolean;
}): ReactElement {
  return (
    <Row aria-hidden gap="md" justify="center" isWrapping style={styles.legend}>
      {OUTCOMES.map(outcome => (
        <LegendItem
          key={outcome}
          label={OUTCOME_LABELS[outcome]}
          outcome={outcome}
        />
      ))}
      {hasBaselineMarkers && (
        <LegendItem
          label={SESSION_TYPE_LABELS.predeparture}
          outcome="calm"
          isHollow
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.xs },
});
