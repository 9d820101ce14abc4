import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import Notice from './Notice';

/** Explains a denied permission and opens the app's page in the system settings. */
export default function PermissionNotice(noticeProps) {
  const { t } = useTranslation();
  const { systemActions } = useAdapters();
  return (
    <Notice
      action={{ label: t('common.openSettings'), onPress: () => systemActions.openSettings() }}
      {...noticeProps}
    />
  );
}
