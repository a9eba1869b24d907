import {
  formatDuration,
  MAX_NOTE_LENGTH,
  OUTCOMES,
  SIGNS,
  type Session,
  type SessionLog,
} from '@doorstep/core';
import { yupResolver } from '../../vendor/yupResolver';
import {
  useForm,
  useWatch,
  type Control,
  type UseFormReturn,
} from 'react-hook-form';
import { array, object, string, type InferType } from 'yup';
import { durationInputSchema } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { getSessionMeasurements } from '../../store/sessionActions';

const TIME_AWAY_MESSAGE = 'Please enter how long you were out.';

export const timeAwaySchema = durationInputSchema.required(TIME_AWAY_MESSAGE);

export function createFirstSignSchema(
  actualSec: number,
): typeof durationInputSchema {
  return durationInputSchema.max(
    actualSec,
    `That’s longer than the ${formatDuration(actualSec)} you were away.`,
  );
}

// react-hook-form cannot hold `undefined`, so an empty optional value is `null`.
const logFormSchema = object({
  outcome: string().oneOf(OUTCOMES).required('Please choose how it went.'),
  signs: array(string().oneOf(SIGNS).required()).required(),
  actualSec: timeAwaySchema,
  firstSignSec: durationInputSchema.nullable().defined(),
  note: string()
    .defined()
    .max(
      MAX_NOTE_LENGTH,
      `Please keep the note to ${MAX_NOTE_LENGTH} characters.`,
    ),
});

const untimedLogFormSchema = logFormSchema.shape({
  actualSec: timeAwaySchema.min(1, TIME_AWAY_MESSAGE),
});

export type LogValues = InferType<typeof logFormSchema>;
export type LogControl = Control<LogValues>;

/**
 * True for an absence whose run was interrupted or is on another device. Its
 * `actualSec` of 0 is not a measurement, and saving it would reset the target.
 */
function useIsUntimed(session: Session): boolean {
  const { store } = useAccount();
  return (
    session.type === 'absence' &&
    session.outcome === undefined &&
    store.runs.getRow(session.id)?.endReason === undefined &&
    getSessionMeasurements(store, session).actualSec === 0
  );
}

/** True until the owner enters `actualSec` for an untimed absence. */
export function useIsTimeAwayMissing(
  control: LogControl,
  session: Session,
): boolean {
  const actualSec = useWatch({ control, name: 'actualSec' });
  return useIsUntimed(session) && actualSec === 0;
}

export function useLogForm(session: Session): UseFormReturn<LogValues> {
  const { store } = useAccount();
  const { actualSec, firstSignSec } = getSessionMeasurements(store, session);
  const wasEndedByDistress =
    store.runs.getRow(session.id)?.endReason === 'distressed';
  const isUntimed = useIsUntimed(session);
  return useForm<LogValues>({
    resolver: yupResolver(isUntimed ? untimedLogFormSchema : logFormSchema),
    mode: 'onChange',
    defaultValues: {
      outcome:
        session.outcome ?? (wasEndedByDistress ? 'distressed' : undefined),
      signs: session.signs,
      actualSec,
      firstSignSec: firstSignSec ?? null,
      note: session.note ?? '',
    },
  });
}

export function toSessionLog(values: LogValues): SessionLog {
  return { ...values, firstSignSec: values.firstSignSec ?? undefined };
}

export function toLogValues(log: SessionLog): LogValues {
  return {
    ...log,
    firstSignSec: log.firstSignSec ?? null,
    note: log.note ?? '',
  };
}
