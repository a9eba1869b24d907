export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function classifyHour(hour: number): TimeOfDay {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return 'evening';
  }
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

/** Throws a `RangeError` when `timeZone` is not an IANA time zone. */
export function createTimeOfDayClassifier(
  timeZone?: string,
): (timestamp: number) => TimeOfDay {
  if (timeZone === undefined) {
    // On Hermes each Intl call crosses into platform code; Date does not.
    return timestamp => classifyHour(new Date(timestamp).getHours());
  }
  const hourFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour: 'numeric',
    hourCycle: 'h23',
  });
  return timestamp => classifyHour(Number(hourFormat.format(timestamp)));
}
