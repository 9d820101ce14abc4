import { useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 2000;

/** `showOriginal(quote)` loads the quoted message if necessary, scrolls to it and highlights it. */
export function useQuoteNavigation(listRef, rows, loadOlderMessages) {
  const [quote, setQuote] = useState(null);
  const highlightedMessageId = quote?.id ?? null;
  const index = rows.findIndex((row) => row.message.id === highlightedMessageId);
  const isLoaded = index >= 0;

  const loadOriginal = useEffectEvent(() => loadOlderMessages(quote.sequence));
  const scrollToOriginal = useEffectEvent(() =>
    listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true }),
  );

  useEffect(() => {
    if (quote && !isLoaded) loadOriginal();
  }, [quote, isLoaded]);

  useEffect(() => {
    if (!isLoaded) return undefined;
    scrollToOriginal();
    const timeoutId = setTimeout(() => setQuote(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [quote, isLoaded]);

  return { highlightedMessageId, showOriginal: setQuote };
}
