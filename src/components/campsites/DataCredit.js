import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import AppText from '../common/AppText';

/** The attribution that GoCamping's data requires. */
export default function DataCredit(textProps) {
  const { t } = useTranslation();
  return (
    <AppText variant="badge" weight="medium" color={colors.secondaryText} {...textProps}>
      {t('campsite.dataCredit')}
    </AppText>
  );
}
