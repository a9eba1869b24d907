import type { LocalDate } from '@doorstep/core';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressChart } from '../../components/Progress/ProgressChart';
import { Banner, Card } from '../../components/ui';
import { useServices } from '../../services/Services';
import { ChartHeadline } from './ChartHeadline';
import { PointReadout } from './PointReadout';
import type { PeriodSummary } from './progressData';

interface Props {
  period: PeriodSummary;
  currentCalmSec: number | undefined;
  currentLevel: number;
  currentDate: LocalDate;
}

export function ChartCard({
  period,
  currentCalmSec,
  currentLevel,
  currentDate,
}: Props): ReactElement {
  const { haptics } = useServices();
  const [selectedSessionId, setSelectedSessionId] = useState<string>();
  const selectedPoint = period.points.find(
    point => point.sessionId === selectedSessionId,
  );

  function selectSession(sessionId: string): void {
    haptics.playPattern('selection');
    setSelectedSessionId(sessionId);
  }

  return (
    <Card>
      <View>
        <View aria-hidden={selectedPoint !== undefined}>
          <ChartHeadline
            period={period}
            currentCalmSec={currentCalmSec}
            currentLevel={currentLevel}
          />
        </View>
        {selectedPoint && (
          <PointReadout
            point={selectedPoint}
            onDismiss={() => setSelectedSessionId(undefined)}
          />
        )}
      </View>
      <ProgressChart
        points={period.points}
        dateRange={period.dateRange}
        currentDate={currentDate}
        selectedSessionId={selectedSessionId}
        onSelect={selectSession}
      />
      {period.points.length === 1 && (
        <Banner icon={TrendingUp} message="One more session starts the line." />
      )}
    </Card>
  );
}
