import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatTimestamp } from '../../utils/seoulTime';
import AppText from './AppText';
import Icon from './Icon';

/** Shown only offline. `savedAt` is the time of the content below; `message` replaces the text. */
export default function OfflineBanner({ savedAt, message, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  const defaultMessage = savedAt
    ? t('common.offlineSince', { time: formatTimestamp(savedAt, new Date()) })
    : t('common.offline');
  return (
    <View role="alert" style={[layout.compactRow, styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={17} color={colors.secondaryText} />
      <AppText variant="caption" color={colors.secondaryText} style={layout.fill}>
        {message ?? defaultMessage}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.cardBackground,
  },
});
