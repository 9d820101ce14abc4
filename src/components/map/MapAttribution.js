import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import ScalePressable from '../common/ScalePressable';
import WindyAttribution from '../weather/WindyAttribution';

/** The three links that Mapbox's terms require. */
const MAPBOX_LINKS = [
  { labelKey: 'map.attribution.mapbox', url: 'https://www.mapbox.com/about/maps' },
  { labelKey: 'map.attribution.openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { labelKey: 'map.attribution.improve', url: 'https://www.mapbox.com/map-feedback' },
];

export default function MapAttribution({ hasWeather, fetchedAt, style }) {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();

  return (
    <View style={style}>
      {hasWeather && <WindyAttribution fetchedAt={fetchedAt} style={styles.windyLink} />}
      <View style={styles.mapboxLinks}>
        {MAPBOX_LINKS.map(({ labelKey, url }) => (
          <ScalePressable
            key={url}
            role="link"
            onPress={() => openWebPage(url)}
            style={styles.link}
          >
            <AppText
              variant="badge"
              weight="medium"
              color={colors.secondaryText}
              allowFontScaling={false}
              style={styles.label}
            >
              {t(labelKey)}
            </AppText>
          </ScalePressable>
        ))}
      </View>
    </View>
  );
}

// The negative margins cancel most of the Mapbox links' touch padding; Windy's link stays on top.
const styles = StyleSheet.create({
  windyLink: { zIndex: 1, alignSelf: 'flex-start' },
  mapboxLinks: { flexDirection: 'row', gap: spacing.sm, marginTop: -19, marginBottom: -spacing.xs },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { fontSize: 10 },
});
