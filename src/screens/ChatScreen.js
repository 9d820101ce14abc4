import { useRef } from 'react';
import ChatFooter from '../components/chat/ChatFooter';
import ChatHeader from '../components/chat/ChatHeader';
import ChatSkeleton from '../components/chat/ChatSkeleton';
import Conversation from '../components/chat/Conversation';
import ComposerScreen from '../components/common/ComposerScreen';
import ErrorState from '../components/common/ErrorState';
import { useUpdateChatDraft } from '../hooks/useChatDraft';
import { useChatRoom } from '../hooks/useChatRoom';

export default function ChatScreen({ route }) {
  const { campsiteId } = route.params;
  const room = useChatRoom(campsiteId);
  const updateDraft = useUpdateChatDraft(campsiteId);
  const inputRef = useRef(null);

  function startDraft(changes) {
    updateDraft(changes);
    // A closing sheet dismisses the keyboard in the current frame.
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  function renderContent() {
    if (room.isLoaded) return <Conversation room={room} onStartDraft={startDraft} />;
    if (room.syncError) return <ErrorState error={room.syncError} onRetry={room.reconnect} />;
    return <ChatSkeleton />;
  }

  return (
    <ComposerScreen>
      <ChatHeader room={room} />
      {renderContent()}
      <ChatFooter room={room} inputRef={inputRef} />
    </ComposerScreen>
  );
}
