import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ConfirmSheet, useSheet } from '../../components/ui';

export function LeaveRecordingGuard({
  isRecording,
}: {
  isRecording: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const sheet = useSheet();
  const leaveScreen = useRef(navigation.goBack);

  usePreventRemove(isRecording, ({ data }) => {
    leaveScreen.current = () => navigation.dispatch(data.action);
    sheet.open();
  });

  return (
    <ConfirmSheet
      controller={sheet}
      title="Stop recording?"
      description="The session goes on without a live picture. What was filmed so far is kept."
      confirmLabel="Stop and leave"
      cancelLabel="Keep recording"
      isDestructive
      onConfirm={() => leaveScreen.current()}
    />
  );
}
