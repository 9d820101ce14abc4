import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REGIONS } from '../../config/campsiteAttributes';
import { radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** `onSelect` receives a region, or null for the whole country. */
export default function RegionGrid({ onSelect }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {[null, ...REGIONS].map((region) => (
        <Card key={String(region)} onPress={() => onSelect(region)} style={styles.cell}>
          <AppText variant="label" align="center">
            {region ? t(`attributes.regions.${region}`) : t('home.allRegions')}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    minWidth: '30%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail,
  },
});
