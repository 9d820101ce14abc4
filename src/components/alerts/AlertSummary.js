import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { formatAlertSubject } from '../../utils/alertLabels';
import CampsiteImage from '../campsites/CampsiteImage';
import AppText from '../common/AppText';
import ScalePressable from '../common/ScalePressable';
import AlertStatusPill from './AlertStatusPill';

export const THUMBNAIL_SIZE = 52;

/** An alert's campsite, status and subject, with `children` as further lines. It opens the campsite. */
export default function AlertSummary({ alert, currentTime, children }) {
  const navigation = useNavigation();

  return (
    <ScalePressable
      pressedScale={0.98}
      onPress={() => navigation.navigate('CampsiteDetail', { campsiteId: alert.campsiteId })}
      style={styles.summary}
    >
      <CampsiteImage campsite={alert.campsite} size={THUMBNAIL_SIZE} />
      <View style={layout.fill}>
        <View style={styles.titleRow}>
          <AppText variant="bodyLarge" weight="semiBold" numberOfLines={2} style={layout.fill}>
            {alert.campsite.name}
          </AppText>
          <AlertStatusPill alert={alert} currentTime={currentTime} />
        </View>
        <View style={styles.details}>
          <AppText variant="caption" color={colors.secondaryText}>
            {formatAlertSubject(alert, currentTime)}
          </AppText>
          {children}
        </View>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  // The padding leaves room for CurrentAlertRow's cancel button.
  details: { gap: 1, marginTop: 2, paddingRight: spacing.xl },
});
