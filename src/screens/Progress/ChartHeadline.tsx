import {
  formatDuration,
  getLevelDirection,
  MAX_PREDEPARTURE_LEVEL,
  type TrendDirection,
} from '@doorstep/core';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { METRIC_LABELS } from '../../components/Progress/chart/chartText';
import {
  getChartMetric,
  getLinePoints,
} from '../../components/Progress/chart/chartMetric';
import { Column, Pill, Row, Text } from '../../components/ui';
import type { PeriodSummary } from './progressData';

interface Props {
  period: PeriodSummary;
  /** Absent while every absence was cut short. */
  currentCalmSec: number | undefined;
  /** The plan's level, which can differ from the last level practiced. */
  currentLevel: number;
}

function TrendPill({
  direction,
  startValue,
  isAfterDistress,
}: {
  direction: TrendDirection;
  startValue: string;
  isAfterDistress: boolean;
}): ReactElement | null {
  // An improving or flat trend would contradict the dip at the end of the line.
  if (isAfterDistress && direction !== 'declining') {
    return null;
  }
  const label = `from ${startValue}`;
  switch (direction) {
    case 'improving':
      return <Pill tone="calm" icon={TrendingUp} label={label} />;
    case 'flat':
      return <Pill tone="neutral" icon={MoveRight} label="Steady" />;
    case 'declining':
      return <Pill tone="mild" icon={TrendingDown} label={label} />;
  }
}

export function ChartHeadline({
  period: { points, trend, levelTrend },
  currentCalmSec,
  currentLevel,
}: Props): ReactElement | null {
  const metric = getChartMetric(points);
  const latestPoint = getLinePoints(points).pop();
  if (!latestPoint) {
    return null;
  }
  const isAfterDistress = latestPoint.outcome === 'distressed';
  return (
    <Row align="flex-start" justify="space-between" isWrapping>
      <Column>
        <Text variant="label" color="textSecondary">
          {METRIC_LABELS[metric]}
        </Text>
        <Text variant="title">
          {metric === 'level'
            ? `Level ${currentLevel} of ${MAX_PREDEPARTURE_LEVEL}`
            : formatDuration(currentCalmSec ?? latestPoint.valueSec)}
        </Text>
      </Column>
      {trend && (
        <TrendPill
          direction={trend.direction}
          startValue={formatDuration(trend.fromSec)}
          isAfterDistress={isAfterDistress}
        />
      )}
      {metric === 'level' && levelTrend && levelTrend.sessionCount > 1 && (
        <TrendPill
          direction={getLevelDirection(levelTrend.fromLevel, currentLevel)}
          startValue={`level ${levelTrend.fromLevel}`}
          isAfterDistress={isAfterDistress}
        />
      )}
    </Row>
  );
}
