import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import IconButton from '../common/IconButton';
import SegmentedControl from '../common/SegmentedControl';
import { MAP_LAYERS } from './mapLayers';
import { mapStyles } from './mapStyles';

export default function MapToolbar({ layer, onSelectLayer, filterCount, onOpenFilters }) {
  const { t } = useTranslation();
  const segments = Object.entries(MAP_LAYERS).map(([value, { icon, labelKey }]) => ({
    value,
    icon,
    label: t(labelKey),
  }));

  return (
    <View style={layout.compactRow}>
      <SegmentedControl
        segments={segments}
        selectedValue={layer}
        onSelect={onSelectLayer}
        style={[mapStyles.floatingPanel, styles.layers]}
      />
      <IconButton
        variant="floating"
        icon="options-outline"
        label={
          filterCount > 0 ? t('map.activeFilters', { filterCount }) : t('search.filters.title')
        }
        badgeCount={filterCount}
        onPress={onOpenFilters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, borderRadius: radii.button },
});
