import { useDispatch } from 'react-redux';
import { useListMessagesMutation } from '../services/chatApi';
import { olderPageReceived } from '../store/chatRoomsSlice';

export function useOlderMessages({ campsiteId, oldestSequence: cursor }) {
  const dispatch = useDispatch();
  const [listMessages, { isLoading, isError }] = useListMessagesMutation();
  const hasOlderMessages = cursor > 0;

  /** Resolves to the request's error, if any. */
  async function loadOlderMessages() {
    if (isLoading || !hasOlderMessages) return undefined;
    const { data: page, error } = await listMessages({ campsiteId, cursor });
    if (page) dispatch(olderPageReceived({ campsiteId, cursor, page }));
    return error;
  }

  return { cursor, hasOlderMessages, isLoading, isError, loadOlderMessages };
}
