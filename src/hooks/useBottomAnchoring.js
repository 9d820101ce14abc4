import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStableCallback } from './useStableCallback';

const BOTTOM_THRESHOLD = 48;

function isNearBottom({ contentOffset, contentSize, layoutMeasurement }) {
  return contentSize.height - layoutMeasurement.height - contentOffset.y <= BOTTOM_THRESHOLD;
}

/**
 * Returns FlashList props that keep the list at its bottom while `shouldFollow`, when rows are added
 * and when the keyboard or the composer resizes it.
 */
export function useBottomAnchoring(listRef, shouldFollow, setIsAtBottom) {
  const isMotionReduced = useReducedMotion();
  const lastOffsetRef = useRef(0);
  const isDraggingRef = useRef(false);

  const scrollToEndIfFollowing = useStableCallback((isAnimated) => {
    if (!shouldFollow || isDraggingRef.current) return;
    listRef.current?.getNativeScrollRef().scrollToEnd({ animated: isAnimated });
  });

  /** Android runs a frame's scroll commands before it applies that frame's new sizes. */
  function keepAtBottom(isAnimated) {
    requestAnimationFrame(() => scrollToEndIfFollowing(isAnimated));
  }

  function handleScroll({ nativeEvent }) {
    const offset = nativeEvent.contentOffset.y;
    // A new row also increases the distance to the bottom, so only an upward scroll leaves it.
    if (isNearBottom(nativeEvent)) setIsAtBottom(true);
    else if (offset < lastOffsetRef.current) setIsAtBottom(false);
    lastOffsetRef.current = offset;
  }

  /** A list that is too short to scroll sends no scroll event. */
  function handleLoad() {
    const list = listRef.current;
    if (list.getChildContainerDimensions().height <= list.getWindowSize().height)
      setIsAtBottom(true);
  }

  function handleDragStart() {
    isDraggingRef.current = true;
  }

  /** Rows that were added during the drag can be below the viewport. */
  function handleDragEnd({ nativeEvent }) {
    isDraggingRef.current = false;
    setIsAtBottom(isNearBottom(nativeEvent));
  }

  return {
    onScroll: handleScroll,
    onScrollBeginDrag: handleDragStart,
    onScrollEndDrag: handleDragEnd,
    onContentSizeChange: () => keepAtBottom(!isMotionReduced),
    onLayout: () => keepAtBottom(false),
    onLoad: handleLoad,
  };
}
