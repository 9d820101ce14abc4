import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { getHostName } from '../../utils/browserRequests';
import AppText from '../common/AppText';
import BackButton from '../common/BackButton';
import Icon from '../common/Icon';

/** The bar is visible before the first progress event arrives. */
const MIN_PROGRESS_PERCENT = 10;

export default function BrowserHeader({ page, progress }) {
  const { t } = useTranslation();
  const progressPercent = Math.max(Math.round(progress * 100), MIN_PROGRESS_PERCENT);

  return (
    <View>
      <View style={[layout.row, styles.header]}>
        <BackButton />
        <View style={layout.fill}>
          <View style={styles.host}>
            <Icon name="lock-closed" size={13} color={colors.secondaryText} />
            {/* The end of a host name identifies its owner, so the start is what gets truncated. */}
            <AppText
              role="heading"
              variant="subtitle"
              numberOfLines={1}
              ellipsizeMode="head"
              style={layout.shrink}
            >
              {getHostName(page.url)}
            </AppText>
          </View>
          {Boolean(page.title) && (
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
              {page.title}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.track}>
        {progress < 1 && (
          <View
            accessible
            role="progressbar"
            aria-label={t('browser.loadingPage')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={progressPercent}
            style={[styles.bar, { width: `${progressPercent}%` }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  host: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  track: { height: 3, backgroundColor: colors.surface },
  bar: { flex: 1, backgroundColor: colors.accentBright },
});
