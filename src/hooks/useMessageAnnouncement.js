import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getAuthorName } from '../utils/labels';

/** Has the screen reader speak each message that arrives from another member. */
export function useMessageAnnouncement({ messages, revision, memberId }) {
  const isFocused = useIsFocused();
  const lastSequenceRef = useRef(revision);
  const latestMessage = messages.at(-1);

  useEffect(() => {
    if (!latestMessage || latestMessage.sequence <= lastSequenceRef.current) return;
    const { sequence, userId, author, text, hidden } = latestMessage;
    lastSequenceRef.current = sequence;
    if (isFocused && !hidden && userId !== memberId) {
      AccessibilityInfo.announceForAccessibility(`${getAuthorName(author)}: ${text}`);
    }
  }, [latestMessage, memberId, isFocused]);
}
