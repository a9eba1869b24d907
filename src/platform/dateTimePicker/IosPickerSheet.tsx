import SystemPicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, FadeIn, Text } from '../../components/ui';
import type { DateTimePickerProps } from '../../services/device';
import { colors, radii, spacing } from '../../theme';

/** Does not use `Sheet`, whose pan gesture would take vertical drags away from the wheels. */
export function IosPickerSheet({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(initialValue);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>(
    'open',
  );

  function cancelSelection(): void {
    setStatus('cancelled');
  }

  // Runs after the modal has closed, so that the caller can present another one.
  function reportResult(): void {
    if (status === 'confirmed') {
      onConfirm(value);
    } else {
      onCancel();
    }
  }

  return (
    <Modal
      transparent
      animationType="fade"
      visible={status === 'open'}
      onDismiss={reportResult}
    >
      <View style={styles.container} onAccessibilityEscape={cancelSelection}>
        <Pressable
          accessible={false}
          onPress={cancelSelection}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <FadeIn
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <SystemPicker
            testID="system-picker"
            mode={mode}
            display="spinner"
            value={value}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            textColor={colors.text}
            onValueChange={(_event, nextValue) => setValue(nextValue)}
            style={styles.wheels}
          />
          <Button label="Done" onPress={() => setStatus('confirmed')} />
          <Button
            label="Cancel"
            variant="secondary"
            onPress={cancelSelection}
          />
        </FadeIn>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { backgroundColor: colors.primary, opacity: 0.55 },
  sheet: {
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  wheels: { alignSelf: 'center' },
});
