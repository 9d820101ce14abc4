import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import BrowserHeader from '../components/browser/BrowserHeader';
import Button from '../components/common/Button';
import ComposerScreen from '../components/common/ComposerScreen';
import EmptyState from '../components/common/EmptyState';
import FooterBar from '../components/common/FooterBar';
import IconButton from '../components/common/IconButton';
import { useAdapters } from '../context/AdaptersContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useWebView } from '../hooks/useWebView';
import { layout } from '../styles/layout';
import { colors, spacing } from '../styles/tokens';

export default function BrowserScreen({ route }) {
  const { t } = useTranslation();
  const { WebView } = useAdapters();
  const isOnline = useIsOnline();
  const { page, progress, hasContent, hasFailed, webViewKey, webViewProps, ...commands } =
    useWebView(route.params.url);

  return (
    <ComposerScreen>
      <BrowserHeader page={page} progress={hasFailed ? 1 : progress} />
      <View style={layout.fill}>
        <View aria-hidden={hasFailed} style={layout.fill}>
          <WebView
            key={webViewKey}
            allowsFullscreenVideo
            allowsInlineMediaPlayback
            {...webViewProps}
          />
        </View>
        {!hasContent && !hasFailed && (
          // A blank web view is white, which dazzles in the dark.
          <ActivityIndicator
            testID="page-loading"
            size="large"
            color={colors.accentBright}
            style={[StyleSheet.absoluteFill, styles.overlay]}
          />
        )}
        {hasFailed && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <EmptyState
              scene="valley"
              icon={isOnline ? 'alert' : 'cloud-offline-outline'}
              title={t('browser.failureTitle')}
              message={t(isOnline ? 'browser.failureMessage' : 'browser.offlineMessage')}
              action={{ label: t('common.retry'), onPress: commands.reloadPage }}
            />
          </View>
        )}
      </View>
      <FooterBar style={styles.toolbar}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('browser.previousPage')}
          isDisabled={!page.canGoBack}
          onPress={commands.goBack}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('browser.nextPage')}
          isDisabled={!page.canGoForward}
          onPress={commands.goForward}
        />
        <IconButton
          variant="plain"
          icon="refresh"
          label={t('browser.reload')}
          onPress={commands.reloadPage}
        />
        <Button
          variant="text"
          label={t('browser.openInBrowser')}
          onPress={commands.openInBrowser}
          style={styles.openButton}
        />
      </FooterBar>
    </ComposerScreen>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.background },
  toolbar: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.md },
  openButton: { flexShrink: 1, marginLeft: 'auto' },
});
