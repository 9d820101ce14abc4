import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { REPORT_REASON_ICONS, REPORT_REASONS } from '../../config/reportReasons';
import { useSnackbar } from '../../context/SnackbarContext';
import { useCreateReportMutation } from '../../services/reportsApi';
import { colors } from '../../styles/tokens';
import { createTextSchema } from '../../utils/textValidation';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FormTextField from '../common/FormTextField';
import ListCard from '../common/ListCard';
import RadioRow from './RadioRow';

const MAX_REASON_LENGTH = 200;

const reportSchema = object({
  reasonCode: string(),
  details: string().when('reasonCode', {
    is: 'other',
    then: () => createTextSchema({ minLength: 0, maxLength: MAX_REASON_LENGTH }),
    otherwise: (schema) => schema.strip(),
  }),
});

export default function ReportForm({ target, onSent }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [createReport, { error, isLoading }] = useCreateReportMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { reasonCode: '', details: '' },
    resolver: yupResolver(reportSchema),
  });
  const { field: reasonField } = useController({ control, name: 'reasonCode' });

  async function sendReport({ reasonCode, details }) {
    const { targetType, targetId } = target;
    const result = await createReport({ targetType, targetId, reason: details || reasonCode });
    if (result.error) return;
    onSent();
    showSnackbar(t('reports.sent'));
  }

  return (
    <>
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
      <ErrorNotice error={error} />
      <Button
        label={t('reports.send')}
        isDisabled={!target || !reasonField.value}
        isLoading={isLoading}
        onPress={handleSubmit(sendReport)}
      />
    </>
  );
}
