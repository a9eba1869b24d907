import {
  formatCount,
  MAX_COACH_MESSAGE_LENGTH,
  type Dog,
} from '@doorstep/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Column,
  FieldError,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { getCoachDrafts, saveCoachDraft } from '../../store/coachDrafts';
import {
  colors,
  maxFontScales,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';

const MAX_INPUT_HEIGHT = 120;

interface Props {
  dog: Dog;
  onAsk(text: string): void;
}

export function Composer({ dog, onAsk }: Props): ReactElement {
  const { store } = useAccount();
  const draft = useStore(
    getCoachDrafts(store).rows,
    drafts => drafts.get(dog.id)?.text ?? '',
  );
  const isEmpty = draft === '';
  const text = draft.trim();
  // `maxLength` would silently cut pasted text.
  const excessLength = text.length - MAX_COACH_MESSAGE_LENGTH;
  const canSend = text !== '' && excessLength <= 0;

  function sendDraft(): void {
    onAsk(text);
    saveCoachDraft(store, dog.id, '');
  }

  return (
    <Column gap="sm" style={styles.composer}>
      {excessLength > 0 && (
        <FieldError
          message={`That’s ${formatCount(excessLength, 'character')} too long. Shorten it, or send it in two parts.`}
        />
      )}
      <Row align="flex-end">
        <View style={styles.field}>
          {/* The native placeholder of a multiline input wraps a long name instead of truncating it. */}
          {isEmpty && (
            <Text
              aria-hidden
              color="textSecondary"
              numberOfLines={1}
              style={styles.placeholder}
            >
              Ask about {dog.name}…
            </Text>
          )}
          <TextInput
            aria-label="Your question"
            multiline
            value={draft}
            onChangeText={nextDraft => saveCoachDraft(store, dog.id, nextDraft)}
            maxFontSizeMultiplier={maxFontScales.body}
            style={[styles.input, isEmpty && StyleSheet.absoluteFill]}
          />
        </View>
        <Touchable
          accessibilityLabel="Send"
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.sendButton, !canSend && styles.disabled]}
        >
          <Icon icon={ArrowUp} size={22} color="onHero" />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  field: {
    flex: 1,
    borderRadius: radii.control,
    backgroundColor: colors.controlFill,
  },
  placeholder: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: 0.45 },
});
