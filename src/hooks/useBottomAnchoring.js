import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const BOTTOM_THRESHOLD = 48;

/**
 * Returns FlashList props that keep the list at its bottom while `shouldFollow`, when rows are added
 * and when the keyboard or the composer resizes it.
 */
export function useBottomAnchoring(listRef, shouldFollow, setIsAtBottom) {
  const isMotionReduced = useReducedMotion();
  const lastOffsetRef = useRef(0);
  const isDraggingRef = useRef(false);

  function keepAtBottom(isAnimated) {
    if (!shouldFollow || isDraggingRef.current) return;
    listRef.current?.getNativeScrollRef().scrollToEnd({ animated: isAnimated });
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const bottomDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // A new row also increases bottomDistance, so only an upward scroll leaves the bottom.
    if (bottomDistance <= BOTTOM_THRESHOLD) setIsAtBottom(true);
    else if (contentOffset.y < lastOffsetRef.current) setIsAtBottom(false);
    lastOffsetRef.current = contentOffset.y;
  }

  /** A list that is too short to scroll sends no scroll event. */
  function handleLoad() {
    const list = listRef.current;
    if (list.getChildContainerDimensions().height <= list.getWindowSize().height)
      setIsAtBottom(true);
  }

  function setIsDragging(isDragging) {
    isDraggingRef.current = isDragging;
  }

  return {
    onScroll: handleScroll,
    onScrollBeginDrag: () => setIsDragging(true),
    onScrollEndDrag: () => setIsDragging(false),
    onContentSizeChange: () => keepAtBottom(!isMotionReduced),
    onLayout: () => keepAtBottom(false),
    onLoad: handleLoad,
  };
}
