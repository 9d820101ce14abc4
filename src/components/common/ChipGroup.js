import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import Chip from './Chip';

/** Wrapping chips, one for each of `values`. `onSelect` receives the pressed value. */
export default function ChipGroup({ values, selectedValues, getLabel, onSelect }) {
  return (
    <View style={styles.group}>
      {values.map((value) => (
        <Chip
          key={String(value)}
          label={getLabel(value)}
          isSelected={selectedValues.includes(value)}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
