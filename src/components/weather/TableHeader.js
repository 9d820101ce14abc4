import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { tableStyles } from './tableStyles';
import ValueLabel from './ValueLabel';

/** `columns` is a list of `{ label, unit?, style }`. Each row's spoken label names its own values. */
export default function TableHeader({ columns }) {
  return (
    <View aria-hidden style={[tableStyles.row, styles.header]}>
      {columns.map(({ label, unit, style }) => (
        <View key={label} style={style}>
          <ValueLabel weight="semiBold" color={colors.text}>
            {label}
          </ValueLabel>
          {unit && <ValueLabel>{unit}</ValueLabel>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingBottom: spacing.sm },
});
