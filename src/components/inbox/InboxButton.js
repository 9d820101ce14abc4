import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadInboxCount } from '../../hooks/useUnreadInboxCount';
import { colors } from '../../styles/tokens';
import IconButton from '../common/IconButton';

export default function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadInboxCount();

  return (
    <IconButton
      icon="notifications-outline"
      color={colors.accentBright}
      label={unreadCount > 0 ? t('inbox.titleWithCount', { unreadCount }) : t('inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
