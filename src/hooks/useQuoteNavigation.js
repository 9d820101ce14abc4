import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useErrorSnackbar } from './useErrorSnackbar';

const HIGHLIGHT_DURATION_MS = 2000;

/** `showOriginal(quote)` pages back to the quoted message, scrolls to it and highlights it. */
export function useQuoteNavigation(listRef, rows, { cursor, loadOlderMessages }) {
  const showError = useErrorSnackbar();
  const [target, setTarget] = useState(null);
  const highlightedMessageId = target?.id ?? null;
  const isPageLoaded = target?.sequence > cursor;

  const loadNextPage = useEffectEvent(loadOlderMessages);
  const handleLoadError = useEffectEvent((error) => {
    setTarget(null);
    showError(error);
  });
  const scrollToTarget = useEffectEvent(() => {
    const index = rows.findIndex((row) => row.message.id === target.id);
    // An original that was deleted meanwhile has no row.
    if (index >= 0) listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });

  useEffect(() => {
    if (!target || isPageLoaded) return;
    loadNextPage().then((error) => {
      if (error) handleLoadError(error);
    });
  }, [target, cursor, isPageLoaded]);

  useEffect(() => {
    if (!isPageLoaded) return undefined;
    scrollToTarget();
    const timeoutId = setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [target, isPageLoaded]);

  const showOriginal = useCallback(({ id, sequence }) => setTarget({ id, sequence }), []);

  return { highlightedMessageId, showOriginal };
}
