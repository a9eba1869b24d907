import { buildNeighborNotes, type NoteRecipient } from '@doorstep/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GuideSheet } from '../../components/Coach/GuideSheet';
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenIntro,
  SegmentedControl,
  TextField,
  useSheet,
} from '../../components/ui';
import { useShareText } from '../../hooks/audience/useShareText';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useDog, useSessions } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigators/routes';
import { typography } from '../../theme';

const RECIPIENT_OPTIONS = [
  { value: 'neighbor', label: 'Neighbor' },
  { value: 'landlord', label: 'Landlord' },
] as const;

export function NeighborNoteScreen({
  route,
}: StackScreenProps<'NeighborNote'>): ReactElement {
  const dog = useDog(route.params.dogId);
  const sessions = useSessions(dog.id);
  const currentDate = useCurrentDate();
  const shareText = useShareText();
  const resetSheet = useSheet();
  const guideSheet = useSheet();
  const [recipient, setRecipient] = useState<NoteRecipient>('neighbor');
  const [edits, setEdits] = useState<Partial<Record<NoteRecipient, string>>>(
    {},
  );
  const suggestedText = useMemo(
    () => buildNeighborNotes(dog, sessions, currentDate),
    [dog, sessions, currentDate],
  )[recipient];
  const text = edits[recipient] ?? suggestedText;
  const isEmpty = text.trim() === '';

  function setText(nextText: string): void {
    setEdits({
      ...edits,
      [recipient]: nextText === suggestedText ? undefined : nextText,
    });
  }

  return (
    <Screen
      header={<ScreenHeader title="Note for a neighbor" />}
      footer={
        <Button
          label="Share note"
          icon={Share}
          isDisabled={isEmpty}
          onPress={() =>
            shareText({ subject: `A note about my dog, ${dog.name}`, text })
          }
        />
      }
    >
      <ScreenIntro
        title="A friendly word helps"
        description={`Written from ${dog.name}’s real progress. Tap the note to add your name or change anything.`}
      />
      <SegmentedControl
        accessibilityLabel="Who the note is for"
        options={RECIPIENT_OPTIONS}
        value={recipient}
        onChange={setRecipient}
      />
      <TextField
        label="Your note"
        value={text}
        onChangeText={setText}
        error={isEmpty ? 'Write a few words, or undo your changes.' : undefined}
        multiline
        scrollEnabled={false}
        style={styles.note}
      />
      {edits[recipient] !== undefined && (
        <Button
          label="Undo my changes"
          icon={RotateCcw}
          variant="secondary"
          size="small"
          onPress={resetSheet.open}
        />
      )}
      <ListGroup>
        <ListRow
          icon={BookOpen}
          title="Tips for talking to neighbors"
          onPress={guideSheet.open}
        />
      </ListGroup>
      <GuideSheet
        controller={guideSheet}
        guideId="neighbors"
        dogName={dog.name}
      />
      <ConfirmSheet
        controller={resetSheet}
        title="Undo your changes?"
        description="The note goes back to our suggested wording."
        confirmLabel="Undo my changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => setText(suggestedText)}
      />
      <DiscardGuard hasUnsavedChanges={Object.values(edits).some(Boolean)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 408, lineHeight: typography.body.lineHeight },
});
