import { useCallback, useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 2000;

/** `showOriginal(quote)` pages back to the quoted message, scrolls to it and highlights it. */
export function useQuoteNavigation(listRef, rows, { cursor, loadOlderMessages }) {
  const [target, setTarget] = useState(null);
  const highlightedMessageId = target?.id ?? null;
  const index = rows.findIndex((row) => row.message.id === highlightedMessageId);
  const isLoaded = index >= 0;

  const loadNextPage = useEffectEvent(loadOlderMessages);
  const scrollToTarget = useEffectEvent(() =>
    listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true }),
  );

  useEffect(() => {
    if (!target || target.sequence > cursor) return;
    loadNextPage().then((error) => {
      if (error) setTarget(null);
    });
  }, [target, cursor]);

  useEffect(() => {
    if (!isLoaded) return undefined;
    scrollToTarget();
    const timeoutId = setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [target, isLoaded]);

  const showOriginal = useCallback(({ id, sequence }) => setTarget({ id, sequence }), []);

  return { highlightedMessageId, showOriginal };
}
