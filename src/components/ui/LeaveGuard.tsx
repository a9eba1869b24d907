import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { useSheet } from './Sheet';

interface Props {
  isEnabled: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before the header's button, Android's back button or the iOS swipe closes the screen. */
export function LeaveGuard({ isEnabled, ...texts }: Props): ReactElement {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isEnabled, ({ data }) => {
    setBlockedAction(data.action);
    sheet.open();
  });

  return (
    <ConfirmSheet
      {...texts}
      controller={sheet}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
