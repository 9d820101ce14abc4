import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomAnchoring } from '../../hooks/useBottomAnchoring';
import { useChatReadPosition } from '../../hooks/useChatReadPosition';
import { useOlderMessages } from '../../hooks/useOlderMessages';
import { useQuoteNavigation } from '../../hooks/useQuoteNavigation';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { createChatRows } from '../../utils/chatRows';
import HistoryHeader from './HistoryHeader';
import LatestMessagesButton from './LatestMessagesButton';
import MessageRow from './MessageRow';

const CONTENT_POSITION_OPTIONS = { startRenderingFromBottom: true };

const getRowKey = (row) => row.key;

export default function MessageList({ room, onSelectMessage }) {
  const { messages, outbox, memberId, blockedUserIds } = room;
  const listRef = useRef(null);
  const olderMessages = useOlderMessages(room);
  const { hasOlderMessages, loadOlderMessages } = olderMessages;
  const { isAtBottom, setIsAtBottom, firstNewMessageId, anchorMessageId } =
    useChatReadPosition(room);

  const rows = useMemo(() => {
    const options = { memberId, firstNewMessageId, blockedUserIds };
    const allRows = createChatRows([...messages, ...outbox], options);
    // A row's dividers and nickname depend on the message before it. Without that message, the row
    // would change its height under the reader when the older page arrives.
    return hasOlderMessages && messages.length > 1 ? allRows.slice(1) : allRows;
  }, [messages, outbox, memberId, firstNewMessageId, blockedUserIds, hasOlderMessages]);

  const { highlightedMessageId, showOriginal } = useQuoteNavigation(listRef, rows, olderMessages);
  // The older pages that a quote loads must not pull the list back down.
  const shouldFollow = isAtBottom && highlightedMessageId === null;
  const anchoringProps = useBottomAnchoring(listRef, shouldFollow, setIsAtBottom);

  const renderRow = useCallback(
    ({ item: row }) => (
      <MessageRow
        row={row}
        isHighlighted={row.message.id === highlightedMessageId}
        onSelect={onSelectMessage}
        onPressQuote={showOriginal}
      />
    ),
    [highlightedMessageId, onSelectMessage, showOriginal],
  );

  function scrollToLatest() {
    setIsAtBottom(true);
    listRef.current.getNativeScrollRef().scrollToEnd({ animated: false });
  }

  const lastEntry = outbox.at(-1);
  const lastQueuedId = lastEntry?.errorCode === null ? lastEntry.clientMessageId : null;
  const showQueuedMessage = useEffectEvent(scrollToLatest);
  useEffect(() => {
    if (lastQueuedId) showQueuedMessage();
  }, [lastQueuedId]);

  const anchorIndex = rows.findIndex((row) => row.message.id === anchorMessageId);

  return (
    <View style={layout.fill}>
      <FlashList
        // FlashList reads initialScrollIndex only when it mounts.
        key={anchorMessageId}
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialScrollIndex={anchorMessageId ? Math.max(anchorIndex, 0) : undefined}
        maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        ListHeaderComponent={<HistoryHeader olderMessages={olderMessages} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        {...anchoringProps}
      />
      {!isAtBottom && (
        <LatestMessagesButton unreadCount={room.unreadMessages.length} onPress={scrollToLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
});
