import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';

export default function HistoryHeader({ olderMessages }) {
  const { t } = useTranslation();
  const { hasOlderMessages, isLoading, isError, loadOlderMessages } = olderMessages;

  return (
    <View style={styles.header}>
      {hasOlderMessages ? (
        <Button
          variant="text"
          icon={isError ? 'refresh' : 'time-outline'}
          label={t(isError ? 'chat.history.retry' : 'chat.history.load')}
          isLoading={isLoading}
          onPress={loadOlderMessages}
        />
      ) : (
        <AppText variant="caption" color={colors.secondaryText} align="center" numberOfLines={2}>
          {t('chat.history.start')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // One height for all states, because a change would move the messages below.
  header: { height: 56, justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
