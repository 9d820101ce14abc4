import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import AppText from './AppText';
import IconButton from './IconButton';

export default function Stepper({ label, value, min, max, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={layout.compactRow}>
      <AppText variant="bodyLarge" weight="semiBold" style={layout.fill}>
        {label}
      </AppText>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="title" align="center" aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32 },
});
