import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import Notice from '../common/Notice';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';
import MapAttribution from './MapAttribution';
import MapLegend from './MapLegend';
import { mapStyles } from './mapStyles';
import TimelineControls from './TimelineControls';

/** `timeline` is the result of useMapTimeline. */
export default function TimelinePanel({ timeline, layer }) {
  const { t } = useTranslation();
  const { forecast, error, isFetching, refetch } = timeline;

  return (
    <View style={mapStyles.touchTransparent}>
      <View style={[mapStyles.floatingPanel, styles.panel]}>
        {forecast && (
          <>
            <TimelineControls timeline={timeline} />
            <MapLegend layer={layer} />
          </>
        )}
        {!forecast && error && (
          <Notice
            role="alert"
            icon="cloud-offline-outline"
            title={t('weather.unavailable.title')}
            message={t('weather.unavailable.failed')}
            action={{ label: t('common.retry'), isLoading: isFetching, onPress: () => refetch() }}
            style={styles.notice}
          />
        )}
        {!forecast && !error && (
          <Skeleton style={styles.skeleton}>
            <View style={layout.row}>
              <SkeletonBlock width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} radius={radii.button} />
              <View style={[layout.fill, layout.stack]}>
                <SkeletonBlock width="45%" height={16} />
                <SkeletonBlock height={6} />
              </View>
            </View>
            <SkeletonBlock height={18} />
          </Skeleton>
        )}
      </View>
      <MapAttribution style={styles.attribution} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  // The native map draws Google's or Apple's logo in its bottom left corner, which must stay visible.
  attribution: { alignSelf: 'flex-end' },
  notice: {
    margin: -spacing.sm,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  skeleton: { paddingVertical: spacing.xs },
});
