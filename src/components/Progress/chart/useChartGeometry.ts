import type { ChartPoint } from '@doorstep/core';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  computeChartGeometry,
  type ChartGeometry,
  type DateRange,
} from './chartGeometry';

interface MeasuredGeometry {
  /** `geometry.width` is 0 until the first layout. */
  geometry: ChartGeometry;
  handleLayout(event: LayoutChangeEvent): void;
}

export function useChartGeometry(
  points: readonly ChartPoint[],
  { firstDate, lastDate }: DateRange,
  height: number,
): MeasuredGeometry {
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () =>
      computeChartGeometry(points, { firstDate, lastDate }, { width, height }),
    [points, firstDate, lastDate, width, height],
  );
  return {
    geometry,
    handleLayout: event => setWidth(event.nativeEvent.layout.width),
  };
}
