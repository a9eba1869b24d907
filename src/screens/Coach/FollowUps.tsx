import { toLocalDate, type CoachReply } from '@doorstep/core';
import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Chip } from '../../components/ui';
import { useOpeningQuestions } from '../../hooks/coach/useOpeningQuestions';
import { useCurrentDate } from '../../hooks/useClockValue';
import { spacing } from '../../theme';
import type { SuggestionProps } from './Suggestions';

/** Leaves room for the start of the next chip, which shows that the row scrolls. */
const MAX_CHIP_WIDTH_FRACTION = 0.88;

interface Props extends SuggestionProps {
  reply: CoachReply;
}

/** The follow-ups of `reply`, or from the next day on, the opening questions. */
export function FollowUps({
  dog,
  insights,
  reply,
  onAsk,
}: Props): ReactElement | null {
  const currentDate = useCurrentDate();
  const maxWidth = useWindowDimensions().width * MAX_CHIP_WIDTH_FRACTION;
  const openingQuestions = useOpeningQuestions(dog, insights);
  const questions =
    toLocalDate(reply.createdAt) >= currentDate
      ? reply.followUps
      : openingQuestions.map(({ text }) => text);
  if (questions.length === 0) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      testID="coach-follow-ups"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {questions.map(text => (
        <View key={text} style={{ maxWidth }}>
          <Chip label={text} onPress={() => onAsk(text)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
