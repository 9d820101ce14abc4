import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ContributorsOnly from '../components/common/ContributorsOnly';
import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import CorrectionForm from '../components/corrections/CorrectionForm';
import FormSkeleton from '../components/forms/FormSkeleton';
import { CORRECTION_FIELDS } from '../config/correctionFields';
import { useCampsite } from '../hooks/useCampsite';

export default function CorrectionFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { campsite, error, refetch } = useCampsite(route.params.campsiteId);
  const [isSent, setIsSent] = useState(false);
  const [formKey, setFormKey] = useState(0);

  function renderContent() {
    if (!campsite) return error ? <ErrorState error={error} onRetry={refetch} /> : <FormSkeleton />;
    if (isSent) {
      return (
        <EmptyState
          scene="forest"
          icon="checkmark"
          title={t('corrections.sent.title')}
          message={t('corrections.sent.message')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
          secondaryAction={{
            label: t('corrections.sent.showOwn'),
            onPress: () => navigation.replace('MyCorrections'),
          }}
        />
      );
    }
    return (
      <CorrectionForm
        key={formKey}
        campsite={campsite}
        // A deep link can hold any text.
        initialField={CORRECTION_FIELDS.find((field) => field === route.params.field)}
        onSent={() => setIsSent(true)}
        onDiscarded={() => setFormKey(formKey + 1)}
      />
    );
  }

  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('corrections.form.title')} subtitle={campsite?.name} />
      <ContributorsOnly reason="correction">{renderContent()}</ContributorsOnly>
    </Screen>
  );
}
