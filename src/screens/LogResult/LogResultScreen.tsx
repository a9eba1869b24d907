import {
  assessSafety,
  getVetAdvice,
  MAX_NOTE_LENGTH,
  type SessionLog,
} from '@doorstep/core';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { ClipSuggestion } from '../../components/Clips/ClipSuggestion';
import {
  DiscardGuard,
  Screen,
  ScreenHeader,
  Text,
  TextField,
  useSheet,
} from '../../components/ui';
import { VetAdviceSheet } from '../../components/Vet/VetAdviceSheet';
import { AttachVideoRow } from '../../components/Clips/AttachVideoRow';
import { useAccount } from '../../hooks/useAccount';
import { useDog, useSession } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigators/routes';
import { useServices } from '../../services/Services';
import { saveSessionLog } from '../../store/sessionActions';
import { EarlyReturnNotice } from './EarlyReturnNotice';
import { useLogForm } from './logForm';
import { OutcomeField } from './OutcomeField';
import { PlanPreview } from './PlanPreview';
import { SaveButton } from './SaveButton';
import { SignsField } from './SignsField';
import { TimingFields } from './TimingFields';

export function LogResultScreen({
  navigation,
  route,
}: StackScreenProps<'LogResult'>): ReactElement {
  const { haptics } = useServices();
  const { store } = useAccount();
  const session = useSession(route.params.sessionId);
  const dog = useDog(session.dogId);
  const form = useLogForm(session);
  const vetSheet = useSheet();
  const [isEditing] = useState(session.outcome !== undefined);
  const [savedLog, setSavedLog] = useState<SessionLog>();
  const { control } = form;

  const vetAdvice = useMemo(
    () =>
      savedLog?.note
        ? getVetAdvice(assessSafety(savedLog.note, dog.name), dog.name)
        : undefined,
    [dog.name, savedLog],
  );

  // Navigates after the render in which `DiscardGuard` is released.
  useEffect(() => {
    if (vetAdvice) {
      vetSheet.open();
    } else if (savedLog) {
      navigation.goBack();
    }
  }, [navigation, savedLog, vetAdvice, vetSheet]);

  function saveLog(log: SessionLog): void {
    saveSessionLog(store, session.id, log);
    haptics.playPattern('success');
    setSavedLog(log);
  }

  function acceptSuggestion({
    outcome,
    signs,
    firstSignSec,
  }: Pick<SessionLog, 'outcome' | 'signs' | 'firstSignSec'>): void {
    const values = form.getValues();
    form.reset(
      {
        ...values,
        outcome,
        signs: [...new Set([...values.signs, ...signs])],
        firstSignSec: firstSignSec ?? values.firstSignSec,
      },
      { keepDefaultValues: true },
    );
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
        How did {dog.name} do?
      </Text>
      <ClipSuggestion session={session} onAccept={acceptSuggestion} />
      <OutcomeField control={control} />
      <EarlyReturnNotice control={control} session={session} />
      <SignsField control={control} />
      {session.type === 'absence' && <TimingFields control={control} />}
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            label="Note"
            placeholder="Anything different today?"
            multiline
            value={field.value}
            onChangeText={field.onChange}
            lengthLimit={MAX_NOTE_LENGTH}
            error={fieldState.error?.message}
          />
        )}
      />
      <AttachVideoRow session={session} />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !savedLog} />
      {vetAdvice && (
        <VetAdviceSheet
          controller={vetSheet}
          dogName={dog.name}
          summaryParams={{ dogId: dog.id }}
          onClose={navigation.goBack}
          {...vetAdvice}
        />
      )}
    </Screen>
  );
}
