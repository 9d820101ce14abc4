import { useDebounce } from 'use-debounce';
import { useSearchCampsitesInfiniteQuery } from '../services/campsitesApi';

const DEBOUNCE_DELAY_MS = 300;

/** Searches for `text` once typing pauses. `searchKey` changes whenever the search does. */
export function useCampsiteSearch(text, otherParameters) {
  const [query] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  const parameters = { ...otherParameters, query: query || undefined };
  const searchResult = useSearchCampsitesInfiniteQuery(parameters);

  return {
    query,
    searchResult,
    searchKey: JSON.stringify(parameters),
    // `data` holds the previous search's result during a request, so the count does not flicker.
    totalCount: (searchResult.isError ? searchResult.currentData : searchResult.data)?.pages[0]
      .totalCount,
  };
}
