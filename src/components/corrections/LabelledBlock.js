import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';

/** Quoted content under a small `label`, on a faint background of `tint`. */
export default function LabelledBlock({ label, tint = colors.secondaryText, children }) {
  return (
    <View style={[styles.block, { backgroundColor: applyOpacity(tint, 0.09) }]}>
      <AppText variant="badge" weight="bold" color={tint}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.thumbnail },
});
