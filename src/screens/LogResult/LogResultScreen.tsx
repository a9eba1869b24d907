import { MAX_NOTE_LENGTH, type SessionLog } from '@doorstep/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { AttachVideoRow } from '../../components/Clips/AttachVideoRow';
import { Screen, ScreenHeader, Text, TextField } from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useDog, useSession } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigators/routes';
import { useServices } from '../../services/Services';
import { saveSessionLog } from '../../store/sessionActions';
import { LogDiscardGuard } from './LogDiscardGuard';
import { LogSuggestion } from './LogSuggestion';
import { useLogForm } from './logForm';
import { NoteSafetyAdvice } from './NoteSafetyAdvice';
import { OutcomeField } from './OutcomeField';
import { PlanPreview } from './PlanPreview';
import { SaveButton } from './SaveButton';
import { SignsField } from './SignsField';
import { TimeAwayNotice } from './TimeAwayNotice';
import { TimingFields } from './TimingFields';

export function LogResultScreen({
  navigation,
  route,
}: StackScreenProps<'LogResult'>): ReactElement {
  const { haptics } = useServices();
  const { store } = useAccount();
  const session = useSession(route.params.sessionId);
  const dog = useDog(session.dogId);
  const isToday = useCurrentDate() === session.date;
  const form = useLogForm(session);
  const [isEditing] = useState(session.outcome !== undefined);
  const [savedLog, setSavedLog] = useState<SessionLog>();
  const { control } = form;

  // Navigates after the render in which `DiscardGuard` is released.
  useEffect(() => {
    if (savedLog && !savedLog.note) {
      navigation.goBack();
    }
  }, [navigation, savedLog]);

  function saveLog(log: SessionLog): void {
    saveSessionLog(store, session.id, log);
    haptics.playPattern('success');
    setSavedLog(log);
  }

  const footer = (
    <>
      {!savedLog && (
        <PlanPreview control={control} dog={dog} session={session} />
      )}
      <SaveButton
        form={form}
        dog={dog}
        session={session}
        label={isEditing ? 'Save changes' : 'Save result'}
        onSave={saveLog}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          leadingAction="close"
          title={isEditing ? 'Edit result' : 'Log result'}
        />
      }
      footer={footer}
    >
      <Text role="heading" variant="title">
        {isToday
          ? `How did ${dog.name} do?`
          : `How did ${dog.name} do on ${formatDate(session.date, 'full')}?`}
      </Text>
      <LogSuggestion form={form} session={session} />
      <OutcomeField control={control} />
      <TimeAwayNotice control={control} session={session} />
      <SignsField control={control} />
      {session.type === 'absence' && (
        <TimingFields control={control} session={session} />
      )}
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            label="Note"
            placeholder={`Anything different ${isToday ? 'today' : 'that day'}?`}
            multiline
            value={field.value}
            onChangeText={field.onChange}
            lengthLimit={MAX_NOTE_LENGTH}
            error={fieldState.error?.message}
          />
        )}
      />
      <AttachVideoRow session={session} />
      <LogDiscardGuard control={control} isSaved={savedLog !== undefined} />
      {savedLog?.note ? (
        <NoteSafetyAdvice
          dog={dog}
          note={savedLog.note}
          onClose={navigation.goBack}
        />
      ) : null}
    </Screen>
  );
}
