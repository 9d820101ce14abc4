import { useTranslation } from 'react-i18next';
import Notice from './Notice';

/** Takes the place of a suspended member's composer. */
export default function SuspensionNotice() {
  const { t } = useTranslation();
  return <Notice icon="lock-closed-outline" message={t('errors.account_suspended')} />;
}
