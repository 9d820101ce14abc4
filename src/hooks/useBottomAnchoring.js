import { useRef } from 'react';

const BOTTOM_THRESHOLD = 48;

/**
 * Returns FlashList props that keep the list at its bottom while `isAtBottom`, when rows are added
 * and when the keyboard or the composer resizes it.
 */
export function useBottomAnchoring(listRef, isAtBottom, setIsAtBottom) {
  const lastOffsetRef = useRef(0);

  function keepAtBottom(isAnimated) {
    if (isAtBottom) listRef.current?.getNativeScrollRef().scrollToEnd({ animated: isAnimated });
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const bottomDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // A new row also increases bottomDistance, so only an upward scroll leaves the bottom.
    if (bottomDistance <= BOTTOM_THRESHOLD) setIsAtBottom(true);
    else if (contentOffset.y < lastOffsetRef.current) setIsAtBottom(false);
    lastOffsetRef.current = contentOffset.y;
  }

  return {
    onScroll: handleScroll,
    onContentSizeChange: () => keepAtBottom(true),
    onLayout: () => keepAtBottom(false),
    // A list that is too short to scroll sends no scroll event.
    onEndReached: () => setIsAtBottom(true),
    onEndReachedThreshold: 0,
  };
}
