import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSignIn } from '../context/SignInContext';
import { useSnackbar } from '../context/SnackbarContext';
import { outboxEntryDiscarded, outboxEntryRestored, retryOutboxEntry } from '../store/chatSlice';
import { splitLinks } from '../utils/links';
import { useCopyText } from './useCopyText';
import { useMember } from './useMember';
import { useOpenWebPage } from './useOpenWebPage';

const MAX_LINK_ACTION_COUNT = 3;

function listWebUrls(text) {
  return uniq(splitLinks(text).flatMap((segment) => segment.url ?? []));
}

/** Returns the ActionSheet actions for `message`, a stored message or an outbox entry. */
export function useMessageActions(message, { onReply, onDelete, onReport, onBlock }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const member = useMember();
  const copyText = useCopyText();
  const openWebPage = useOpenWebPage();
  const showSnackbar = useSnackbar();
  const { runAsMember } = useSignIn();
  if (!message) return [];

  const copyAction = {
    label: t('common.copy'),
    icon: 'copy-outline',
    onPress: () => copyText(message.text),
  };
  const deleteAction = { label: t('common.delete'), icon: 'trash-outline', isDestructive: true };

  function discardEntry() {
    dispatch(outboxEntryDiscarded(message.clientMessageId));
    showSnackbar(t('chat.deletion.discarded'), {
      label: t('common.undo'),
      onPress: () => dispatch(outboxEntryRestored(message)),
    });
  }

  if (!message.id) {
    return [
      message.errorCode && {
        label: t('chat.actions.sendAgain'),
        icon: 'refresh',
        onPress: () => dispatch(retryOutboxEntry(message)),
      },
      copyAction,
      message.errorCode && { ...deleteAction, onPress: discardEntry },
    ];
  }

  const isOwn = message.userId === member?.id;
  const canContribute = !member?.isSuspended;
  return [
    canContribute && {
      label: t('chat.actions.reply'),
      icon: 'arrow-undo-outline',
      onPress: () => runAsMember('chat', () => onReply(message)),
    },
    copyAction,
    // A screen reader treats a bubble as one element, so its links are offered here too.
    ...listWebUrls(message.text)
      .slice(0, MAX_LINK_ACTION_COUNT)
      .map((url) => ({ label: url, icon: 'open-outline', onPress: () => openWebPage(url) })),
    isOwn && { ...deleteAction, onPress: () => onDelete(message) },
    !isOwn &&
      canContribute && {
        label: t('chat.actions.report'),
        icon: 'flag-outline',
        onPress: () => runAsMember('report', () => onReport(message)),
      },
    !isOwn &&
      message.author && {
        label: t('chat.actions.block', { nickname: message.author.nickname }),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => runAsMember('report', () => onBlock(message)),
      },
  ];
}
