import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Divider from '../common/Divider';

export default function MessageDivider({ label, color = colors.secondaryText }) {
  const lineStyle = [layout.fill, { backgroundColor: applyOpacity(color, 0.25) }];
  return (
    <View style={[layout.row, layout.gutter, styles.divider]}>
      <Divider style={lineStyle} />
      <AppText role="heading" variant="caption" color={color}>
        {label}
      </AppText>
      <Divider style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { paddingTop: spacing.md },
});
