import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { playLightHaptic } from '../utils/haptics';

const LONG_PRESS_DELAY_MS = 400;
/** Activation cancels the row's press, so it must follow the row's `onLongPress`. */
const PAN_ACTIVATION_DELAY_MS = LONG_PRESS_DELAY_MS + 30;

/**
 * Returns the `panGesture` of a ReorderableList. The default gesture activates at once, which
 * blocks the back swipe, pull to refresh and an enclosing scroll view.
 */
export function useLongPressDragGesture() {
  return useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_DELAY_MS), []);
}

/** Returns the Pressable props that start dragging the enclosing row of a ReorderableList. */
export function useLongPressDragProps(delayMs = LONG_PRESS_DELAY_MS) {
  const startDrag = useReorderableDrag();
  return {
    delayLongPress: delayMs,
    onLongPress() {
      playLightHaptic();
      startDrag();
    },
  };
}
