import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { useSheet } from './Sheet';

/** Asks before the header's button, Android's back button or the iOS swipe discards a form. */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
    sheet.open();
  });

  return (
    <ConfirmSheet
      controller={sheet}
      title="Discard your changes?"
      description="What you entered here will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
