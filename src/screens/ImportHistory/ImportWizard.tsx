import type { Dog } from '@doorstep/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type {
  ImportDraft,
  ImportDraftEditor,
} from '../../hooks/history/useImportDraft';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../services/Services';
import { saveImportedSessions } from '../../store/importActions';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { EmptyPreviewStep } from './EmptyPreviewStep';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { SavingStep } from './SavingStep';

/** The header's button, Android's back button and the iOS swipe dispatch these. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface Props {
  dog: Dog;
  draft: ImportDraft;
  editor: ImportDraftEditor;
}

/** Step 0 is the columns. One step for each question follows, then the preview. */
export function ImportWizard({ dog, draft, editor }: Props): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { store } = useAccount();
  const [stepIndex, setStepIndex] = useState(0);
  const [savedCount, setSavedCount] = useState(0);
  const save = useMutation({
    mutationFn: () =>
      saveImportedSessions(store, draft.sessions, setSavedCount),
    onSuccess: () => haptics.playPattern('success'),
  });

  function discardFile(): void {
    editor.setFile(undefined);
  }

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  // Going back shows the previous step, and has no effect while the save runs.
  usePreventRemove(save.isIdle || save.isPending, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (stepIndex === 0) {
      discardFile();
    } else if (save.isIdle) {
      setStepIndex(stepIndex - 1);
    }
  });

  if (save.isSuccess) {
    return <DoneStep dog={dog} importedSessions={draft.sessions} />;
  }
  if (!save.isIdle) {
    return (
      <SavingStep
        savedCount={savedCount}
        sessionCount={draft.sessions.length}
        hasFailed={save.isError}
        onRetry={() => save.mutate()}
      />
    );
  }
  if (stepIndex === 0) {
    return (
      <ColumnsStep
        draft={draft}
        isParsing={editor.isParsing}
        onAssign={editor.assignColumn}
        onContinue={showNextStep}
      />
    );
  }
  const question = draft.questions[stepIndex - 1];
  if (question) {
    return (
      <QuestionStep
        key={question.id}
        question={question}
        answer={editor.answers[question.id]}
        isParsing={editor.isParsing}
        onAnswer={value => editor.answerQuestion(question.id, value)}
        onContinue={showNextStep}
      />
    );
  }
  return draft.sessions.length > 0 ? (
    <PreviewStep dog={dog} draft={draft} onConfirm={() => save.mutate()} />
  ) : (
    <EmptyPreviewStep draft={draft} onRestart={discardFile} />
  );
}
