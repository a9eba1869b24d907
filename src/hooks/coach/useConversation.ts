import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { ApiError } from '../../api/ApiError';
import { useServices } from '../../services/Services';
import {
  evictEarlierMessages,
  getCoachMessages,
  MESSAGE_PAGE_SIZE,
  saveMessagePage,
} from '../../store/coachMessages';
import { getCoachOutbox } from '../../store/coachOutbox';
import { buildTurns, type CoachTurn } from '../../store/coachTurns';
import { useAccount } from '../useAccount';
import { useApiMutation } from '../useApiMutation';
import { useAuthSession } from '../useAuthSession';
import { useIsOnline } from '../useIsOnline';

const REFRESH_STALE_TIME_MS = 30_000;

export interface Conversation {
  /** Newest first. */
  turns: CoachTurn[];
  hasEarlierPage: boolean;
  isLoadingEarlierPage: boolean;
  earlierPageError: ApiError | null;
  loadEarlierPage(): void;
}

/** Returns the conversation stored on this device, and refreshes it when the screen is focused. */
export function useConversation(dogId: string): Conversation {
  const { backend } = useServices();
  const { store, uid } = useAccount();
  const { isSignInRequired } = useAuthSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const messages = useStore(getCoachMessages(store, dogId).rows);
  const outbox = useStore(getCoachOutbox(store).rows);
  const [isHistoryComplete, setIsHistoryComplete] = useState(false);

  async function loadPage(createdBefore?: number): Promise<number> {
    const documents = await backend.coach.readMessages({
      uid,
      dogId,
      maxCount: MESSAGE_PAGE_SIZE,
      createdBefore,
    });
    saveMessagePage(store, dogId, documents);
    setIsHistoryComplete(documents.length < MESSAGE_PAGE_SIZE);
    return documents.length;
  }

  const earlierPage = useApiMutation(() =>
    loadPage(
      Math.min(...Array.from(messages.values(), ({ createdAt }) => createdAt)),
    ),
  );

  useQuery({
    queryKey: ['coachMessages', uid, dogId],
    enabled: isFocused && isOnline && !isSignInRequired,
    staleTime: REFRESH_STALE_TIME_MS,
    async queryFn() {
      const documentCount = await loadPage();
      // The owner may still be reading the earlier pages that they asked for.
      if (earlierPage.isIdle) {
        evictEarlierMessages(store, dogId);
      }
      return documentCount;
    },
  });

  const turns = useMemo(
    () =>
      buildTurns(
        messages,
        [...outbox.values()].filter(question => question.dogId === dogId),
      ),
    [messages, outbox, dogId],
  );

  return {
    turns,
    hasEarlierPage: messages.size >= MESSAGE_PAGE_SIZE && !isHistoryComplete,
    isLoadingEarlierPage: earlierPage.isPending,
    earlierPageError: earlierPage.error,
    loadEarlierPage: () => earlierPage.mutate(),
  };
}
