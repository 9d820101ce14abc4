import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REGIONS } from '../../config/campsiteAttributes';
import { radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';

export default function RegionGrid({ onSelect }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {REGIONS.map((region) => (
        <Card key={region} onPress={() => onSelect(region)} style={styles.cell}>
          <AppText variant="label" align="center">
            {t(`attributes.regions.${region}`)}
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
    minWidth: '22%',
    maxWidth: '60%',
    paddingVertical: spacing.md,
    paddingHorizontal: 5,
    borderRadius: radii.thumbnail,
  },
});
