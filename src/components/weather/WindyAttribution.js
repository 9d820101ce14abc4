import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WINDY_LOGO_URL } from '../../config/environment';
import { PROVIDER_URLS } from '../../config/providerUrls';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { colors, MIN_TOUCH_SIZE } from '../../styles/tokens';
import { formatTimestamp } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import ProviderLogo from '../common/ProviderLogo';
import ScalePressable from '../common/ScalePressable';

/** The link and the sentence that Windy's terms require, with the time of the data. */
export default function WindyAttribution({ fetchedAt }) {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const currentTime = useCurrentTime();

  return (
    <ScalePressable
      role="link"
      pressedScale={0.98}
      onPress={() => openWebPage(PROVIDER_URLS.windy)}
      style={styles.link}
    >
      <ProviderLogo url={WINDY_LOGO_URL} />
      <AppText variant="caption" color={colors.secondaryText}>
        <AppText variant="caption" weight="bold">
          {t('weather.attribution.source')}
        </AppText>
        {` · ${t('weather.attribution.updated', { time: formatTimestamp(fetchedAt, currentTime) })}`}
      </AppText>
      <AppText variant="badge" weight="medium" color={colors.secondaryText}>
        {t('weather.attribution.notice')}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
