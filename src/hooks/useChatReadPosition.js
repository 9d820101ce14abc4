import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { roomRead } from '../store/chatSlice';

/** More missed messages than this would push their divider off a phone's screen. */
const MAX_MISSED_COUNT_AT_BOTTOM = 6;

const INITIAL_POSITION = { firstNewMessageId: null, anchorMessageId: null, isAtBottom: true };

/**
 * Marks `room` as read while its list is at the bottom, and positions the "New messages" divider.
 * `anchorMessageId`, when set, is the message at which a new list must start instead of the bottom.
 */
export function useChatReadPosition({ campsiteId, revision, syncedRevision, unreadMessages }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const [openingRevision] = useState(revision);
  const [position, setPosition] = useState(INITIAL_POSITION);
  const { firstNewMessageId, anchorMessageId, isAtBottom } = position;
  const isReading = isAtBottom && isFocused;

  // A message that arrives live in front of the reader gets no divider.
  const [firstUnreadMessage] = unreadMessages;
  const hasArrivedLive = firstUnreadMessage?.sequence > Math.max(openingRevision, syncedRevision);
  const isMissed = Boolean(firstUnreadMessage) && !(isReading && hasArrivedLive);

  if (isMissed && firstUnreadMessage.id !== firstNewMessageId) {
    const { id } = firstUnreadMessage;
    const shouldAnchor = isAtBottom && unreadMessages.length > MAX_MISSED_COUNT_AT_BOTTOM;
    const anchor = shouldAnchor && { anchorMessageId: id, isAtBottom: false };
    setPosition({ ...position, firstNewMessageId: id, ...anchor });
  }

  useEffect(() => {
    if (isReading) dispatch(roomRead({ campsiteId, sequence: revision }));
  }, [dispatch, campsiteId, revision, isReading]);

  const setIsAtBottom = useCallback(
    (nextIsAtBottom) =>
      setPosition((current) => {
        // The list of an earlier anchor can still deliver its last scroll event.
        const isOutdated = current.anchorMessageId !== anchorMessageId;
        const isUnchanged = current.isAtBottom === nextIsAtBottom;
        return isOutdated || isUnchanged ? current : { ...current, isAtBottom: nextIsAtBottom };
      }),
    [anchorMessageId],
  );

  return { ...position, setIsAtBottom };
}
