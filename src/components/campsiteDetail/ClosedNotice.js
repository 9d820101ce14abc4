import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import { formatSeoulTime } from '../../utils/seoulTime';
import Notice from '../common/Notice';

export default function ClosedNotice({ closedUntil }) {
  const { t } = useTranslation();
  const message = closedUntil
    ? t('campsite.closed.until', { date: formatSeoulTime(closedUntil, 'dayMonthYear') })
    : t('campsite.closed.noEndDate');

  return (
    <Notice
      icon="lock-closed"
      tint={colors.danger}
      title={t('campsite.closed.title')}
      message={message}
    />
  );
}
