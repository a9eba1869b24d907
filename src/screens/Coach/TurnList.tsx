import { toLocalDate, type Dog, type LocalDate } from '@doorstep/core';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { describeApiError } from '../../api/ApiError';
import { Button, Column, FieldError, Text } from '../../components/ui';
import { formatRelativeDate } from '../../format/dates';
import type { Conversation } from '../../hooks/coach/useConversation';
import type { SendQuestion } from '../../hooks/coach/useSendQuestion';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentDate } from '../../hooks/useClockValue';
import { moveQuestionToDraft } from '../../store/coachOutbox';
import type { CoachTurn } from '../../store/coachTurns';
import { spacing } from '../../theme';
import { Bubble } from './Bubble';
import { FailureNotice } from './FailureNotice';
import { TurnResponse } from './TurnResponse';
import { useResponseScroll } from './useResponseScroll';

const INITIAL_TURN_COUNT = 4;

interface Props {
  dog: Dog;
  conversation: Conversation;
  onRetry: SendQuestion;
}

function EarlierPageButton({
  conversation,
}: Pick<Props, 'conversation'>): ReactElement {
  const { isLoadingEarlierPage, earlierPageError, loadEarlierPage } =
    conversation;
  return (
    <Column gap="sm" align="center" style={styles.item}>
      <Button
        label="Show earlier messages"
        variant="secondary"
        size="small"
        isLoading={isLoadingEarlierPage}
        onPress={loadEarlierPage}
      />
      {earlierPageError && (
        <FieldError message={describeApiError(earlierPageError)} />
      )}
    </Column>
  );
}

function getTurnDate({ question }: CoachTurn): LocalDate {
  return toLocalDate(question.createdAt);
}

/** Inverted, so that the newest turn stays above the composer while the keyboard moves. */
export function TurnList({ dog, conversation, onRetry }: Props): ReactElement {
  const { store } = useAccount();
  const currentDate = useCurrentDate();
  const {
    listRef,
    handleListLayout,
    handleResponseLayout,
    handleScrollBeginDrag,
  } = useResponseScroll();
  const { turns, hasEarlierPage } = conversation;

  function renderTurn({
    item: turn,
    index,
  }: ListRenderItemInfo<CoachTurn>): ReactElement {
    const { question } = turn;
    const date = getTurnDate(turn);
    const previousTurn = turns[index + 1];
    const previousDate = previousTurn ? getTurnDate(previousTurn) : currentDate;
    return (
      <Column gap="md" style={styles.item}>
        {date !== previousDate && (
          <Text variant="label" color="textSecondary" align="center">
            {formatRelativeDate(date, currentDate)}
          </Text>
        )}
        <Bubble author="owner">
          <Text
            selectable
            color="onHero"
            aria-label={`You asked: ${question.text}`}
          >
            {question.text}
          </Text>
        </Bubble>
        <Column
          gap="md"
          onLayout={event => index === 0 && handleResponseLayout(event)}
        >
          {question.errorCode && (
            <FailureNotice
              errorCode={question.errorCode}
              onRetry={() => onRetry(question)}
              onEdit={() => moveQuestionToDraft(store, question)}
            />
          )}
          <TurnResponse dog={dog} turn={turn} />
        </Column>
      </Column>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={turns}
      keyExtractor={({ question }) => question.id}
      renderItem={renderTurn}
      initialNumToRender={INITIAL_TURN_COUNT}
      // Android's default of true breaks selectable text inside list rows.
      removeClippedSubviews={false}
      ListFooterComponent={
        hasEarlierPage ? (
          <EarlierPageButton conversation={conversation} />
        ) : null
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={handleListLayout}
      onScrollBeginDrag={handleScrollBeginDrag}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, `flex-end` aligns a short conversation to the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  item: { paddingVertical: spacing.sm },
});
