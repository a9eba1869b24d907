import {
  createRef,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { colors, radii, spacing, type Tone } from '../../theme';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

type SheetHandle = Pick<ActionSheetRef, 'show' | 'hide'>;

export interface SheetController {
  ref: RefObject<SheetHandle | null>;
  open(): void;
  /** `nextAction` runs after the sheet has closed, because iOS presents one modal at a time. */
  close(nextAction?: () => void): void;
  takeNextAction(): (() => void) | undefined;
}

interface Props {
  controller: SheetController;
  title: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Called when the sheet closes without a `nextAction`, as on a swipe or Android's back button. */
  onDismiss?(): void;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
}

function createSheetController(): SheetController {
  const ref = createRef<SheetHandle>();
  let pendingAction: (() => void) | undefined;
  return {
    ref,
    open() {
      Keyboard.dismiss();
      ref.current?.show();
    },
    close(nextAction) {
      pendingAction = nextAction;
      ref.current?.hide();
    },
    takeNextAction() {
      const nextAction = pendingAction;
      pendingAction = undefined;
      return nextAction;
    },
  };
}

export function useSheet(): SheetController {
  const [controller] = useState(createSheetController);
  return controller;
}

/** Replaces the library's keyboard handling, which gets no events inside an edge-to-edge Android dialog. */
function KeyboardSpacer(): ReactElement {
  const height = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  return <View style={{ height }} />;
}

export function Sheet({
  controller,
  title,
  description,
  icon,
  tone,
  onDismiss,
  children,
}: Props): ReactElement | null {
  const actionSheetRef = useRef<ActionSheetRef>(null);
  const [showCount, setShowCount] = useState(0);

  useImperativeHandle(
    controller.ref,
    () => ({
      show: () => setShowCount(count => count + 1),
      hide: () => actionSheetRef.current?.hide(),
    }),
    [],
  );
  useEffect(() => {
    actionSheetRef.current?.show();
  }, [showCount]);

  function handleClose(): void {
    const nextAction = controller.takeNextAction() ?? onDismiss;
    // The library calls `onClose` before React has unmounted its modal.
    if (nextAction) {
      requestAnimationFrame(() => nextAction());
    }
  }

  // Even a closed ActionSheet is slow to mount, and most are never opened.
  if (showCount === 0) {
    return null;
  }
  return (
    <ActionSheet
      ref={actionSheetRef}
      gestureEnabled
      keyboardHandlerEnabled={false}
      drawUnderStatusBar={false}
      overlayColor={colors.primary}
      defaultOverlayOpacity={0.55}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      disableElevation
      onClose={handleClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={() => controller.close()}
        contentContainerStyle={styles.content}
      >
        {icon && <IconTile icon={icon} tone={tone} size={56} />}
        <Column gap="sm">
          <Text role="heading" variant={icon ? 'title' : 'heading'}>
            {title}
          </Text>
          {description !== undefined && (
            <Text color="textSecondary">{description}</Text>
          )}
        </Column>
        {children}
      </ScrollView>
      <KeyboardSpacer />
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  indicator: {
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.md },
});
