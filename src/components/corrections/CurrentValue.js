import { useTranslation } from 'react-i18next';
import { EDITABLE_FIELDS } from '../../config/correctionFields';
import { colors } from '../../styles/tokens';
import { formatFieldValue } from '../../utils/correctionValues';
import AppText from '../common/AppText';
import LabelledBlock from './LabelledBlock';

export default function CurrentValue({ campsite, field }) {
  const { t } = useTranslation();
  if (!EDITABLE_FIELDS.includes(field)) return null;

  const valueText = formatFieldValue(campsite, field);
  return (
    <LabelledBlock label={t('corrections.currentValue')}>
      <AppText numberOfLines={4} color={valueText ? colors.text : colors.secondaryText}>
        {valueText || t('corrections.values.none')}
      </AppText>
    </LabelledBlock>
  );
}
