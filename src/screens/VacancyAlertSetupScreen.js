import { useTranslation } from 'react-i18next';
import VacancyAlertForm from '../components/alerts/VacancyAlertForm';
import ErrorState from '../components/common/ErrorState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import Skeleton from '../components/common/Skeleton';
import SkeletonBlock from '../components/common/SkeletonBlock';
import { useCampsite } from '../hooks/useCampsite';
import { layout } from '../styles/layout';
import { radii } from '../styles/tokens';

export default function VacancyAlertSetupScreen({ route }) {
  const { t } = useTranslation();
  const { campsite, error, refetch } = useCampsite(route.params.campsiteId);

  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('alerts.setup.title')} subtitle={campsite?.name} />
      {campsite && <VacancyAlertForm key={campsite.id} campsite={campsite} />}
      {!campsite && error && <ErrorState error={error} onRetry={refetch} />}
      {!campsite && !error && (
        <Skeleton style={layout.gutter}>
          <SkeletonBlock height={340} radius={radii.card} />
          <SkeletonBlock height={62} radius={radii.card} />
          <SkeletonBlock height={36} width="70%" radius={radii.button} />
        </Skeleton>
      )}
    </Screen>
  );
}
