import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

export default function AlertNote({ icon, color, text }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={13} color={color} style={styles.icon} />
      <AppText variant="caption" color={color} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
});
