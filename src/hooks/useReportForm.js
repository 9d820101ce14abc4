import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useSnackbar } from '../context/SnackbarContext';
import { useCreateReportMutation } from '../services/reportsApi';
import { createTextSchema } from '../utils/textValidation';

export const MAX_REASON_LENGTH = 200;

const reportSchema = object({
  reasonCode: string(),
  details: string().when('reasonCode', {
    is: 'other',
    then: () => createTextSchema({ minLength: 0, maxLength: MAX_REASON_LENGTH }),
    otherwise: (schema) => schema.strip(),
  }),
});

/** The form starts empty each time that `target` is set. */
export function useReportForm(target, onSent) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { targetType, targetId } = target ?? {};
  const [createReport, { error, isLoading, reset: resetRequest }] = useCreateReportMutation();
  const form = useForm({
    defaultValues: { reasonCode: '', details: '' },
    resolver: yupResolver(reportSchema),
  });
  const { control } = form;
  const { field: reasonField } = useController({ control, name: 'reasonCode' });

  const resetForm = useEffectEvent(() => {
    form.reset();
    resetRequest();
  });
  useEffect(() => {
    if (targetId) resetForm();
  }, [targetId]);

  async function sendReport({ reasonCode, details }) {
    const result = await createReport({ targetType, targetId, reason: details || reasonCode });
    if (result.error) return;
    onSent();
    showSnackbar(t('reports.sent'));
  }

  return { control, reasonField, error, isLoading, submitForm: form.handleSubmit(sendReport) };
}
