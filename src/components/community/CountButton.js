import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';

/** An icon with a number. `label` is for screen readers and includes the number. */
export default function CountButton({
  icon,
  iconColor = colors.secondaryText,
  count,
  label,
  ...pressableProps
}) {
  const { t } = useTranslation();
  return (
    <ScalePressable
      aria-label={label}
      pressedScale={0.88}
      style={styles.button}
      {...pressableProps}
    >
      <Icon name={icon} color={iconColor} />
      <AppText variant="label" weight="medium" color={colors.secondaryText}>
        {t('community.post.number', { value: count })}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.md,
  },
});
