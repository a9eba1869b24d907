import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

// Shared by all controls: the first tap can put another control under the finger.
let previousTap = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/**
 * Records the tap and returns whether it is the second of a double tap. A
 * screen reader's activation has no coordinates and never counts as one.
 */
export function detectDoubleTap(
  event: GestureResponderEvent | undefined,
): boolean {
  const {
    pageX = NaN,
    pageY = NaN,
    timestamp = event?.timeStamp ?? NaN,
  } = event?.nativeEvent ?? {};
  const isDoubleTap =
    timestamp - previousTap.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <
      DOUBLE_TAP_DISTANCE;
  if (!isDoubleTap) {
    previousTap = { timestamp, pageX, pageY };
  }
  return isDoubleTap;
}
