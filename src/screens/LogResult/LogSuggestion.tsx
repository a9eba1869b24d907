import {
  applySuggestedLog,
  type Session,
  type SuggestedLog,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { ClipSuggestion } from '../../components/Clips/ClipSuggestion';
import { toLogValues, toSessionLog, type LogValues } from './logForm';

interface Props {
  form: UseFormReturn<LogValues>;
  session: Session;
}

/** Connects the clip's suggestion to `form`. */
export function LogSuggestion({ form, session }: Props): ReactElement {
  const [outcome, signs, actualSec] = useWatch({
    control: form.control,
    name: ['outcome', 'signs', 'actualSec'],
  });

  function acceptSuggestion(suggestion: SuggestedLog): void {
    const log = applySuggestedLog(toSessionLog(form.getValues()), suggestion);
    form.reset(toLogValues(log), { keepDefaultValues: true });
  }

  return (
    <ClipSuggestion
      session={{ ...session, outcome, signs, actualSec }}
      onAccept={acceptSuggestion}
    />
  );
}
