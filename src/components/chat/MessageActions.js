import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { colors } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import ActionSheet from '../common/ActionSheet';
import AppText from '../common/AppText';
import BlockUserDialog from '../reports/BlockUserDialog';
import ReportSheet from '../reports/ReportSheet';
import DeleteMessageDialog from './DeleteMessageDialog';

/** The menu of `message`, open while it is not null, and the dialogs that its actions open. */
export default function MessageActions({ message: selectedMessage, onClose, onReply }) {
  const { t } = useTranslation();
  const member = useMember();
  const message = useRetainedValue(selectedMessage);
  const [messageIdToDelete, setMessageIdToDelete] = useState(null);
  const [reportTarget, setReportTarget] = useState(null);
  const [authorToBlock, setAuthorToBlock] = useState(null);

  const actions = useMessageActions(message, {
    onReply,
    onDelete: ({ id }) => setMessageIdToDelete(id),
    onReport: ({ id }) => setReportTarget({ targetType: 'chat', targetId: id }),
    onBlock: ({ author }) => setAuthorToBlock(author),
  });
  const isOwn = message?.userId === member?.id;

  return (
    <>
      <ActionSheet
        isOpen={Boolean(selectedMessage)}
        title={isOwn ? t('chat.actions.ownTitle') : getAuthorName(message?.author)}
        actions={actions}
        onClose={onClose}
      >
        <AppText color={colors.secondaryText} numberOfLines={3}>
          {message?.text}
        </AppText>
      </ActionSheet>
      <DeleteMessageDialog
        messageId={messageIdToDelete}
        onClose={() => setMessageIdToDelete(null)}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
      <BlockUserDialog author={authorToBlock} onClose={() => setAuthorToBlock(null)} />
    </>
  );
}
