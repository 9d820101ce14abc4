import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import Notice from './Notice';

/** A failed request, inline. Renders nothing without `error`. */
export default function ErrorNotice({ error, onRetry, style }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      role="alert"
      aria-live="polite"
      icon="alert-circle"
      tint={colors.danger}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: () => onRetry() }}
      style={style}
    />
  );
}
