import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useChatDraft, useUpdateChatDraft } from '../../hooks/useChatDraft';
import { messageQueued } from '../../store/chatSlice';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { MAX_MESSAGE_LENGTH, toQuote } from '../../utils/chatMessages';
import AppText from '../common/AppText';
import Composer from '../common/Composer';
import IconButton from '../common/IconButton';
import MessageQuote from './MessageQuote';

export default function ChatComposer({ room, inputRef }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { campsiteId, memberId } = room;
  const draft = useChatDraft(campsiteId);
  const updateDraft = useUpdateChatDraft(campsiteId);
  const original = room.messages.find((message) => message.id === draft.replyToId);
  const replyTo = original ? toQuote(original) : null;
  const isOffline = room.status === 'offline';

  function handleSubmit(text) {
    dispatch(messageQueued({ campsiteId, userId: memberId, text, replyTo }));
    updateDraft({ text: '', replyToId: null });
  }

  return (
    <>
      {isOffline && (
        <AppText variant="caption" color={colors.secondaryText}>
          {t('chat.composer.offline')}
        </AppText>
      )}
      {replyTo && (
        <View style={layout.row}>
          <MessageQuote quote={replyTo} style={layout.fill} />
          <IconButton
            variant="plain"
            icon="close"
            label={t('chat.composer.cancelReply')}
            onPress={() => updateDraft({ replyToId: null })}
          />
        </View>
      )}
      <Composer
        ref={inputRef}
        value={draft.text}
        placeholder={t('chat.composer.placeholder')}
        characterLimit={MAX_MESSAGE_LENGTH}
        submitLabel={t('chat.composer.send')}
        isSubmitDisabled={isOffline || !room.isLoaded}
        onChangeText={(text) => updateDraft({ text })}
        onSubmit={handleSubmit}
      />
    </>
  );
}
