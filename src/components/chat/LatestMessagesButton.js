import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

export default function LatestMessagesButton({ unreadCount, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      {unreadCount > 0 ? (
        <Button
          isCompact
          variant="secondary"
          icon="arrow-down"
          label={t('chat.unreadCount', { count: unreadCount })}
          onPress={onPress}
        />
      ) : (
        <IconButton
          variant="floating"
          icon="arrow-down"
          label={t('chat.latest')}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
});
