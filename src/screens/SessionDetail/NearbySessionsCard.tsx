import { buildChartPoints, type Dog } from '@doorstep/core';
import { useMemo, type ReactElement } from 'react';
import { CompactChart } from '../../components/Progress/CompactChart';
import { Card, Row, Text } from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useSessions } from '../../hooks/useRecords';

const NEIGHBOR_COUNT_PER_SIDE = 7;
const MIN_POINT_COUNT = 3;

/** Charts the session among its neighbors. Renders nothing when the plan does not count it. */
export function NearbySessionsCard({
  dog,
  sessionId,
}: {
  dog: Dog;
  sessionId: string;
}): ReactElement | null {
  const sessions = useSessions(dog.id);
  const points = useMemo(() => {
    const allPoints = buildChartPoints(dog, sessions);
    const index = allPoints.findIndex(point => point.sessionId === sessionId);
    return index === -1
      ? []
      : allPoints.slice(
          Math.max(0, index - NEIGHBOR_COUNT_PER_SIDE),
          index + NEIGHBOR_COUNT_PER_SIDE + 1,
        );
  }, [dog, sessions, sessionId]);
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last || points.length < MIN_POINT_COUNT) {
    return null;
  }

  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        The bigger picture
      </Text>
      <CompactChart points={points} selectedSessionId={sessionId} />
      <Row aria-hidden justify="space-between">
        {[first, last].map(({ date }) => (
          <Text key={date} variant="caption" color="textSecondary">
            {formatDate(date, 'short')}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
