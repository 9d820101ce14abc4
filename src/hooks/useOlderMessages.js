import { useDispatch } from 'react-redux';
import { useListMessagesMutation } from '../services/chatApi';
import { olderPageReceived } from '../store/chatRoomsSlice';

export function useOlderMessages({ campsiteId, oldestSequence }) {
  const dispatch = useDispatch();
  const [listMessages, { isLoading, isError }] = useListMessagesMutation();

  /** Loads one page, or as many as it takes to pass `targetSequence`. */
  async function loadOlderMessages(targetSequence = oldestSequence) {
    if (isLoading) return;
    let cursor = oldestSequence;
    while (cursor > 0 && cursor >= targetSequence) {
      const { data: page } = await listMessages({ campsiteId, cursor });
      if (!page) return;
      dispatch(olderPageReceived({ campsiteId, cursor, page }));
      cursor = Number(page.nextCursor ?? 0);
    }
  }

  return { hasOlderMessages: oldestSequence > 0, isLoading, isError, loadOlderMessages };
}
