import type { Outcome } from '@doorstep/core';
import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme';

/** Below this radius a square and a triangle cannot be told apart. */
const MIN_POLYGON_RADIUS = 3.4;
/** Gives the triangle about the same area as the other shapes. */
const TRIANGLE_SCALE = 1.4;

export const MARKER_COLORS: Record<Outcome, string> = {
  calm: colors.calm,
  mild: colors.mildMarker,
  distressed: colors.distressed,
};

interface Props {
  outcome: Outcome;
  x: number;
  y: number;
  radius: number;
  isHollow?: boolean;
  testID?: string;
}

/** An SVG shape: a circle for calm, a square for mild and a triangle for distressed. */
export function OutcomeMarker({
  outcome,
  x,
  y,
  radius,
  isHollow = false,
  testID,
}: Props): ReactElement {
  const color = MARKER_COLORS[outcome];
  const shapeProps = isHollow
    ? { testID, fill: colors.card, stroke: color, strokeWidth: 1.5 }
    : { testID, fill: color, stroke: colors.card, strokeWidth: radius / 4 };
  const polygonRadius = Math.max(MIN_POLYGON_RADIUS, radius);
  const halfBase = polygonRadius * TRIANGLE_SCALE;

  switch (outcome) {
    case 'calm':
      return <Circle {...shapeProps} cx={x} cy={y} r={radius} />;
    case 'mild':
      return (
        <Rect
          {...shapeProps}
          x={x - polygonRadius}
          y={y - polygonRadius}
          width={2 * polygonRadius}
          height={2 * polygonRadius}
          rx={1.5}
        />
      );
    case 'distressed':
      return (
        <Path
          {...shapeProps}
          d={`M${x - halfBase} ${y - polygonRadius}H${x + halfBase}L${x} ${y + halfBase}Z`}
          strokeLinejoin="round"
        />
      );
  }
}
