import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import ListRow from './ListRow';

/** The whole row is the switch, so the inner control takes neither touches nor focus. */
export default function SwitchRow({ isOn, onChange, isDisabled = false, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} disabled={isDisabled} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
