import { useRef, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import type { CoachTurn } from '../../store/coachTurns';

/** Keeps the end of the question visible above the response. */
const SCROLL_MARGIN = 84;

interface ResponseScroll {
  listRef: RefObject<FlatList<CoachTurn> | null>;
  handleListLayout(event: LayoutChangeEvent): void;
  handleResponseLayout(event: LayoutChangeEvent): void;
  handleScrollBeginDrag(): void;
}

/** Scrolls an inverted list to the newest response, or to its start when it is taller than the list. */
export function useResponseScroll(): ResponseScroll {
  const listRef = useRef<FlatList<CoachTurn>>(null);
  const listHeightRef = useRef(0);
  const responseHeightRef = useRef(0);
  const hasOwnerScrolledRef = useRef(false);

  function scrollToResponse(): void {
    const overflow =
      responseHeightRef.current + SCROLL_MARGIN - listHeightRef.current;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, overflow),
      animated: false,
    });
  }

  // The two layout events arrive in either order, so each waits for the next frame.
  return {
    listRef,
    handleListLayout({ nativeEvent }) {
      // The list grows on its first layout, and as the keyboard closes after sending.
      const hasGrown = nativeEvent.layout.height > listHeightRef.current;
      if (hasGrown && !hasOwnerScrolledRef.current) {
        requestAnimationFrame(scrollToResponse);
      }
      listHeightRef.current = nativeEvent.layout.height;
    },
    handleResponseLayout({ nativeEvent }) {
      responseHeightRef.current = nativeEvent.layout.height;
      hasOwnerScrolledRef.current = false;
      requestAnimationFrame(scrollToResponse);
    },
    handleScrollBeginDrag() {
      hasOwnerScrolledRef.current = true;
    },
  };
}
