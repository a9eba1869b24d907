import {
  formatCount,
  MAX_COACH_MESSAGE_LENGTH,
  type Dog,
} from '@doorstep/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Column, FieldError, Icon, Row, Touchable } from '../../components/ui';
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
/** A longer name would wrap the placeholder. */
const MAX_PLACEHOLDER_NAME_LENGTH = 14;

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
        <TextInput
          aria-label="Your question"
          multiline
          value={draft}
          onChangeText={nextDraft => saveCoachDraft(store, dog.id, nextDraft)}
          placeholder={
            dog.name.length > MAX_PLACEHOLDER_NAME_LENGTH
              ? 'Ask your coach…'
              : `Ask about ${dog.name}…`
          }
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.body}
          style={styles.input}
        />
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
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.controlFill,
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
