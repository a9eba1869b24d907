import type { CoachQuestion } from '@doorstep/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getCoachMessages } from '../../store/coachMessages';
import { getCoachOutbox } from '../../store/coachOutbox';
import { useAccount } from '../useAccount';

/** Returns the owner's messages about the dog that this device stores, unsent ones included. */
export function useCoachQuestions(dogId: string): CoachQuestion[] {
  const { store } = useAccount();
  const messages = useStore(getCoachMessages(store, dogId).rows);
  const outbox = useStore(getCoachOutbox(store).rows);
  return useMemo(
    () =>
      [...messages.values(), ...outbox.values()]
        .filter(message => message.role === 'user')
        .filter(question => question.dogId === dogId),
    [messages, outbox, dogId],
  );
}
