import { renderHook } from '@testing-library/react-native';
import { useResponseScroll } from './useResponseScroll';

jest.useFakeTimers();

function buildLayoutEvent(height) {
  return { nativeEvent: { layout: { height } } };
}

/** Lays out a 300 pt response in a 200 pt list. */
function renderTallResponse() {
  const scroll = renderHook(useResponseScroll).result.current;
  const scrollToOffset = jest.fn();
  scroll.listRef.current = { scrollToOffset };
  scroll.handleResponseLayout(buildLayoutEvent(300));
  scroll.handleListLayout(buildLayoutEvent(200));
  jest.runOnlyPendingTimers();
  return {
    scroll,
    getOffset() {
      jest.runOnlyPendingTimers();
      return scrollToOffset.mock.lastCall[0].offset;
    },
  };
}

it('scrolls to the start of a response that is taller than the list', () => {
  expect(renderTallResponse().getOffset()).toBe(184);
});

it('shows the whole response once the keyboard has closed', () => {
  const { scroll, getOffset } = renderTallResponse();
  scroll.handleListLayout(buildLayoutEvent(500));
  expect(getOffset()).toBe(0);
});

it('does not scroll on a resize after the owner has scrolled', () => {
  const { scroll, getOffset } = renderTallResponse();
  const initialOffset = getOffset();
  scroll.handleScrollBeginDrag();
  scroll.handleListLayout(buildLayoutEvent(500));
  expect(getOffset()).toBe(initialOffset);
});
