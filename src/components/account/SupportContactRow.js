import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import { useOpenExternalUrl } from '../../hooks/useOpenWebPage';
import ActionSheet from '../common/ActionSheet';
import ListRow from '../common/ListRow';

/** `email` is undefined while it loads and after a failed request. */
export default function SupportContactRow({ email, isLoading, onRetry }) {
  const { t } = useTranslation();
  const openExternalUrl = useOpenExternalUrl();
  const copyText = useCopyText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="mail-outline"
        title={t('account.support.title')}
        subtitle={email ?? t(isLoading ? 'common.loading' : 'account.support.loadFailed')}
        onPress={() => (email ? setIsSheetOpen(true) : onRetry())}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('account.support.title')}
        actions={[
          {
            icon: 'send-outline',
            label: t('account.support.sendEmail'),
            subtitle: email,
            onPress: () => openExternalUrl(`mailto:${email}`),
          },
          {
            icon: 'copy-outline',
            label: t('account.support.copyAddress'),
            onPress: () => copyText(email),
          },
        ]}
      />
    </>
  );
}
