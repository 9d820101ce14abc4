import { useState } from 'react';
import { useMessageAnnouncement } from '../../hooks/useMessageAnnouncement';
import EmptyRoom from './EmptyRoom';
import MessageActions from './MessageActions';
import MessageList from './MessageList';

/** A message can be sent, hidden or deleted while its menu is open. */
function findCurrentVersion({ messages, outbox }, { clientMessageId, userId }) {
  return [...messages, ...outbox].find(
    (message) =>
      message.clientMessageId === clientMessageId && message.userId === userId && !message.hidden,
  );
}

/** A loaded room. `onStartDraft(changes)` fills the composer and focuses it. */
export default function Conversation({ room, onStartDraft }) {
  const [selectedMessage, setSelectedMessage] = useState(null);
  const currentVersion = (selectedMessage && findCurrentVersion(room, selectedMessage)) ?? null;
  if (currentVersion !== selectedMessage) setSelectedMessage(currentVersion);

  const isEmpty = room.messages.length + room.outbox.length === 0 && room.oldestSequence === 0;
  useMessageAnnouncement(room);

  return (
    <>
      {isEmpty ? (
        <EmptyRoom onSelectStarter={(text) => onStartDraft({ text })} />
      ) : (
        <MessageList room={room} onSelectMessage={setSelectedMessage} />
      )}
      <MessageActions
        message={selectedMessage}
        onClose={() => setSelectedMessage(null)}
        onReply={(message) => onStartDraft({ replyToId: message.id })}
      />
    </>
  );
}
