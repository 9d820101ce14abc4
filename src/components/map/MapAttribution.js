import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAPBOX_LOGO_URL, WINDY_LOGO_URL } from '../../config/environment';
import { PROVIDER_URLS } from '../../config/providerUrls';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import ActionSheet from '../common/ActionSheet';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ProviderLogo from '../common/ProviderLogo';
import ScalePressable from '../common/ScalePressable';

/** The credits and links that the providers' terms require. */
const ATTRIBUTION_LINKS = [
  { labelKey: 'campsite.dataCredit', url: PROVIDER_URLS.goCamping },
  { labelKey: 'weather.attribution.source', url: PROVIDER_URLS.windy },
  { labelKey: 'map.attribution.mapbox', url: PROVIDER_URLS.mapbox },
  { labelKey: 'map.attribution.openStreetMap', url: PROVIDER_URLS.openStreetMap },
  { labelKey: 'map.attribution.improve', url: PROVIDER_URLS.mapboxFeedback },
];

/** The providers' notices, as one button that opens their links. */
export default function MapAttribution({ style }) {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const textProps = { color: colors.secondaryText, allowFontScaling: false, style: styles.text };

  return (
    <>
      <ScalePressable onPress={() => setIsSheetOpen(true)} style={[styles.button, style]}>
        <View style={styles.notices}>
          <View style={styles.row}>
            <ProviderLogo url={WINDY_LOGO_URL} />
            <ProviderLogo url={MAPBOX_LOGO_URL} />
          </View>
          <AppText {...textProps}>{t('weather.attribution.notice')}</AppText>
          <View style={styles.row}>
            <AppText {...textProps}>
              {t('map.attribution.mapbox')} {t('map.attribution.openStreetMap')}
            </AppText>
            <Icon name="information-circle-outline" size={13} color={colors.accentBright} />
          </View>
        </View>
      </ScalePressable>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('map.attribution.title')}
        actions={ATTRIBUTION_LINKS.map(({ labelKey, url }) => ({
          icon: 'open-outline',
          label: t(labelKey),
          onPress: () => openWebPage(url),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  notices: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.floatingBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { fontSize: 10, lineHeight: 13 },
});
