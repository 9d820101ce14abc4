import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

/** A row of a ListCard. With `onPress`, `trailing` defaults to a chevron. */
export default function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />,
  isDestructive = false,
  ...containerProps
}) {
  const Container = onPress ? ScalePressable : View;
  const pressProps = onPress && { onPress, pressedScale: 0.98 };

  return (
    <Container style={[layout.row, styles.row]} {...pressProps} {...containerProps}>
      {leading}
      {icon && (
        <Icon name={icon} size={22} color={isDestructive ? colors.danger : colors.accentBright} />
      )}
      <View style={styles.labels}>
        <AppText weight="semiBold" color={isDestructive ? colors.danger : colors.text}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={colors.secondaryText}>
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText
          variant="label"
          weight="medium"
          color={colors.secondaryText}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  labels: { flex: 1, minWidth: '35%', gap: 2 },
  value: { flexShrink: 1, maxWidth: '45%' },
});
