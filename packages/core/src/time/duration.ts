import { padNumber } from './localDate';

const NO_BREAK_SPACE = '\u00A0';
const MAX_SECONDS_ONLY_SEC = 120;

interface DurationPart {
  value: number;
  unit: 'h' | 'min' | 's';
}

/** Splits a duration into the one or two parts that are displayed. */
export function getDurationParts(durationSec: number): DurationPart[] {
  if (durationSec <= MAX_SECONDS_ONLY_SEC) {
    return [{ value: durationSec, unit: 's' }];
  }
  const minuteCount = Math.floor(durationSec / 60);
  const parts: DurationPart[] =
    minuteCount < 60
      ? [
          { value: minuteCount, unit: 'min' },
          { value: durationSec % 60, unit: 's' },
        ]
      : [
          { value: Math.floor(minuteCount / 60), unit: 'h' },
          { value: minuteCount % 60, unit: 'min' },
        ];
  return parts.filter(part => part.value > 0);
}

/** Returns "60 s", "3 min 21 s" or "1 h 5 min", joined with no-break spaces. */
export function formatDuration(durationSec: number): string {
  return getDurationParts(durationSec)
    .flatMap(({ value, unit }) => [value, unit])
    .join(NO_BREAK_SPACE);
}

/** Returns "2:14" or "1:05:00". */
export function formatTimer(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padNumber(durationSec % 60);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
