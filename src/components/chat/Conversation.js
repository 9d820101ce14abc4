import { useState } from 'react';
import EmptyRoom from './EmptyRoom';
import MessageActions from './MessageActions';
import MessageList from './MessageList';

/** A loaded room. `onStartDraft(changes)` fills the composer and focuses it. */
export default function Conversation({ room, onStartDraft }) {
  const [selectedMessage, setSelectedMessage] = useState(null);
  const isEmpty = room.messages.length + room.outbox.length === 0 && room.oldestSequence === 0;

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
