import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REPORT_REASON_ICONS, REPORT_REASONS } from '../../config/reportReasons';
import { MAX_REASON_LENGTH, useReportForm } from '../../hooks/useReportForm';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { colors } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FormTextField from '../common/FormTextField';
import ListCard from '../common/ListCard';
import Sheet from '../common/Sheet';
import RadioRow from './RadioRow';

/** Open while `target` (`{ targetType, targetId }`) is not null. Open it only for a member. */
export default function ReportSheet({ target, onClose }) {
  const { t } = useTranslation();
  const title = useRetainedValue(target && t(`reports.titles.${target.targetType}`));
  const { control, reasonField, error, isLoading, submitForm } = useReportForm(target, onClose);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('reports.send')}
        isDisabled={!target || !reasonField.value}
        isLoading={isLoading}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Sheet isOpen={Boolean(target)} title={title} footer={footer} onClose={onClose}>
      <AppText color={colors.secondaryText}>{t('reports.prompt')}</AppText>
      <View role="radiogroup">
        <ListCard>
          {REPORT_REASONS.map((reasonCode) => (
            <RadioRow
              key={reasonCode}
              icon={REPORT_REASON_ICONS[reasonCode]}
              title={t(`reports.reasons.${reasonCode}`)}
              isChecked={reasonCode === reasonField.value}
              onPress={() => reasonField.onChange(reasonCode)}
            />
          ))}
        </ListCard>
      </View>
      {reasonField.value === 'other' && (
        <FormTextField
          control={control}
          name="details"
          label={t('reports.details')}
          characterLimit={MAX_REASON_LENGTH}
        />
      )}
    </Sheet>
  );
}
