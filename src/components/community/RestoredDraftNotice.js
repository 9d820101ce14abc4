import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../common/ConfirmDialog';
import Notice from '../common/Notice';

export default function RestoredDraftNotice({ onDiscard }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        icon="document-text-outline"
        message={t('community.draft.restored')}
        action={{ label: t('community.draft.discard'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('community.draft.discardTitle')}
        message={t('community.draft.discardMessage')}
        confirmLabel={t('community.draft.discardConfirm')}
        cancelLabel={t('community.draft.keep')}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
