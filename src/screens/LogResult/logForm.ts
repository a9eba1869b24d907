import {
  formatDuration,
  MAX_NOTE_LENGTH,
  OUTCOMES,
  SIGNS,
  type Session,
  type SessionLog,
} from '@doorstep/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { array, object, string, type InferType } from 'yup';
import { durationInputSchema } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { getSessionMeasurements } from '../../store/sessionActions';

export const timeAwaySchema = durationInputSchema.required(
  'Please enter how long you were out.',
);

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

export type LogValues = InferType<typeof logFormSchema>;
export type LogControl = Control<LogValues>;

export function useLogForm(session: Session): UseFormReturn<LogValues> {
  const { store } = useAccount();
  const { actualSec, firstSignSec } = getSessionMeasurements(store, session);
  const wasEndedByDistress =
    store.runs.getRow(session.id)?.endReason === 'distressed';
  return useForm<LogValues>({
    resolver: yupResolver(logFormSchema),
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
