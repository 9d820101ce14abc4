import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { tableStyles } from './tableStyles';
import ValueLabel from './ValueLabel';

const COLUMNS = {
  date: { labelKey: 'weather.day' },
  time: { labelKey: 'weather.time' },
  wind: { labelKey: 'weather.wind', unitKey: 'weather.units.speed' },
  gust: { labelKey: 'weather.gusts', unitKey: 'weather.units.speed' },
  rain: { labelKey: 'weather.rain', unitKey: 'weather.units.precipitation' },
  temperature: { labelKey: 'weather.temperature', unitKey: 'weather.units.temperature' },
};

/** One column for each key of `columnStyles`. Each row's spoken label names its own values. */
export default function TableHeader({ columnStyles }) {
  const { t } = useTranslation();
  const columns = Object.entries(columnStyles).map(([name, style]) => ({
    ...COLUMNS[name],
    style,
  }));

  return (
    <View aria-hidden style={[tableStyles.row, styles.header]}>
      {columns.map(({ labelKey, unitKey, style }) => (
        <View key={labelKey} style={style}>
          <ValueLabel weight="semiBold" color={colors.text}>
            {t(labelKey)}
          </ValueLabel>
          {unitKey && <ValueLabel>{t(unitKey)}</ValueLabel>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingBottom: spacing.sm },
});
