import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import ActionSheet from '../common/ActionSheet';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';
import { WINDY_URL } from '../weather/WindyAttribution';

/** The links that Windy's and Mapbox's terms require. */
const ATTRIBUTION_LINKS = [
  { labelKey: 'weather.attribution.source', url: WINDY_URL },
  { labelKey: 'map.attribution.mapbox', url: 'https://www.mapbox.com/about/maps' },
  { labelKey: 'map.attribution.openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { labelKey: 'map.attribution.improve', url: 'https://www.mapbox.com/map-feedback' },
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
          <AppText {...textProps}>{t('weather.attribution.notice')}</AppText>
          <View style={styles.mapNotice}>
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
  mapNotice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { fontSize: 10, lineHeight: 13 },
});
