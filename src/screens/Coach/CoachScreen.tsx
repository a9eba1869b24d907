import type { Dog } from '@doorstep/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { Screen } from '../../components/ui';
import { usePaidAccess } from '../../hooks/billing/usePaidAccess';
import { useConversation } from '../../hooks/coach/useConversation';
import {
  useSendQuestion,
  type SendQuestion,
} from '../../hooks/coach/useSendQuestion';
import { useActiveDog } from '../../hooks/useActiveDog';
import { useInsights } from '../../hooks/usePlan';
import type { TabScreenProps } from '../../navigators/routes';
import { useServices } from '../../services/Services';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { Disclaimer } from './Disclaimer';
import { FollowUps } from './FollowUps';
import { LockedNotice } from './LockedNotice';
import { OpeningView } from './OpeningView';
import { TurnList } from './TurnList';

interface DogChatProps {
  dog: Dog;
  sendQuestion: SendQuestion;
}

function DogChat({ dog, sendQuestion }: DogChatProps): ReactElement {
  const { haptics } = useServices();
  const insights = useInsights(dog);
  const conversation = useConversation(dog.id);
  const hasPaidAccess = usePaidAccess();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isEmpty = conversation.turns.length === 0;
  const latestReply = conversation.turns[0]?.reply;

  function askQuestion(text: string): void {
    haptics.playPattern('selection');
    // A reply needs the space that the keyboard takes.
    Keyboard.dismiss();
    sendQuestion({ dogId: dog.id, text });
  }

  const suggestionProps = { dog, insights, onAsk: askQuestion };
  return (
    <Screen
      edges={[]}
      isScrollable={false}
      statusBarStyle={isEmpty ? 'light-content' : 'dark-content'}
    >
      {/* Spans from the top of the window to the tab bar, so its overlap with the keyboard needs no offset. */}
      <KeyboardAvoidingView behavior="padding" style={styles.chat}>
        {isEmpty ? (
          <OpeningView {...suggestionProps} />
        ) : (
          <>
            <ConversationHeader {...suggestionProps} />
            <Disclaimer />
            <TurnList
              dog={dog}
              conversation={conversation}
              onRetry={sendQuestion}
            />
          </>
        )}
        {!isKeyboardVisible && !hasPaidAccess && <LockedNotice />}
        {!isKeyboardVisible && hasPaidAccess && latestReply && (
          <FollowUps {...suggestionProps} reply={latestReply} />
        )}
        <Composer dog={dog} onAsk={askQuestion} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function CoachScreen({
  navigation,
  route,
}: TabScreenProps<'Coach'>): ReactElement {
  const dog = useActiveDog();
  const sendQuestion = useSendQuestion();
  const { question, sessionId } = route.params ?? {};

  const sendRouteQuestion = useEffectEvent((text: string) => {
    sendQuestion({ dogId: dog.id, text, sessionId });
    navigation.setParams({ question: undefined, sessionId: undefined });
  });
  useEffect(() => {
    if (question) {
      sendRouteQuestion(question);
    }
  }, [question]);

  return <DogChat key={dog.id} dog={dog} sendQuestion={sendQuestion} />;
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
});
