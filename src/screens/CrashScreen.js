import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        scene="valley"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
