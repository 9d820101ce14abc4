import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { roomRead } from '../store/chatSlice';

/** More missed messages than this would push their divider off a phone's screen. */
const MAX_MISSED_COUNT_AT_BOTTOM = 6;

/**
 * Marks `room` as read while its list is at the bottom, and positions the "New messages" divider.
 * `anchorMessageId`, when set, is the message at which the list must start instead of the bottom.
 */
export function useChatReadPosition({ campsiteId, revision, syncedRevision, unreadMessages }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const [openingRevision] = useState(revision);
  const [isAtBottom, setIsAtBottom] = useState(true);
  const [firstNewMessageId, setFirstNewMessageId] = useState(null);
  const [anchorMessageId, setAnchorMessageId] = useState(null);
  const isReading = isAtBottom && isFocused;

  // A message that arrives live in front of the reader gets no divider.
  const [firstUnreadMessage] = unreadMessages;
  const hasArrivedLive = firstUnreadMessage?.sequence > Math.max(openingRevision, syncedRevision);
  const isMissed = Boolean(firstUnreadMessage) && !(isReading && hasArrivedLive);

  if (isMissed && firstUnreadMessage.id !== firstNewMessageId) {
    setFirstNewMessageId(firstUnreadMessage.id);
    if (isAtBottom && unreadMessages.length > MAX_MISSED_COUNT_AT_BOTTOM) {
      setAnchorMessageId(firstUnreadMessage.id);
      setIsAtBottom(false);
    }
  }

  useEffect(() => {
    if (isReading) dispatch(roomRead({ campsiteId, sequence: revision }));
  }, [dispatch, campsiteId, revision, isReading]);

  return { isAtBottom, setIsAtBottom, firstNewMessageId, anchorMessageId };
}
