import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { formatDistance, listCampsiteTypes } from '../../utils/campsiteLabels';
import { formatCampsiteArea, joinLabels } from '../../utils/labels';
import CampsiteImage from '../campsites/CampsiteImage';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Pill from '../common/Pill';

export const TILE_WIDTH = 216;

function formatCaption(campsite) {
  const area = formatCampsiteArea(campsite);
  const distance = formatDistance(campsite.distanceKm);
  const [firstType, secondType] = listCampsiteTypes(campsite).map((type) => type.label);
  return distance ? joinLabels([distance, firstType ?? area, secondType]) : area;
}

export default function CampsiteTile({ campsite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('CampsiteDetail', { campsiteId: campsite.id })}
      style={styles.tile}
    >
      <CampsiteImage campsite={campsite} style={styles.image} />
      <View style={styles.labels}>
        <AppText variant="subtitle" numberOfLines={1}>
          {campsite.name}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
          {formatCaption(campsite)}
        </AppText>
      </View>
      {campsite.isClosed && (
        <Pill label={t('campsite.closed.badge')} color={colors.danger} style={styles.closedBadge} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH, padding: 0 },
  image: { height: 124 },
  labels: { gap: 2, paddingHorizontal: 14, paddingTop: 10, paddingBottom: spacing.md },
  closedBadge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    backgroundColor: colors.floatingBackground,
  },
});
