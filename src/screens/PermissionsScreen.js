import { useTranslation } from 'react-i18next';
import InformationPage from '../components/account/InformationPage';
import Button from '../components/common/Button';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Pill from '../components/common/Pill';
import { useAdapters } from '../context/AdaptersContext';
import { usePermissionStatuses } from '../hooks/usePermissionStatuses';
import { colors } from '../styles/tokens';

const PERMISSION_ICONS = {
  notifications: 'notifications-outline',
  location: 'location-outline',
  photos: 'image-outline',
};
const STATUS_COLORS = {
  granted: colors.success,
  denied: colors.danger,
  undetermined: colors.secondaryText,
};

export default function PermissionsScreen() {
  const { t } = useTranslation();
  const { systemActions } = useAdapters();
  const statuses = usePermissionStatuses();

  return (
    <InformationPage
      title={t('account.permissions.title')}
      introduction={t('account.permissions.introduction')}
    >
      <ListCard>
        {Object.entries(PERMISSION_ICONS).map(([permission, icon]) => (
          <ListRow
            key={permission}
            accessible
            role="listitem"
            icon={icon}
            title={t(`account.permissions.${permission}.title`)}
            subtitle={t(`account.permissions.${permission}.text`)}
            trailing={
              statuses && (
                <Pill
                  label={t(`account.permissions.statuses.${statuses[permission]}`)}
                  color={STATUS_COLORS[statuses[permission]]}
                />
              )
            }
          />
        ))}
      </ListCard>
      <Button
        variant="secondary"
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={() => systemActions.openSettings()}
      />
    </InformationPage>
  );
}
