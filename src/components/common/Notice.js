import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, radii, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** A text of at most this length fits beside the action on any phone. */
const MAX_SHORT_TEXT_LENGTH = 20;

/** An inline message. `tint` colours the whole notice; `action` is `{ label, onPress }`. */
export default function Notice({
  icon = 'information-circle-outline',
  tint,
  title,
  message,
  action,
  style,
  ...viewProps
}) {
  const tintStyle = tint && {
    borderColor: applyOpacity(tint, 0.45),
    backgroundColor: applyOpacity(tint, 0.12),
  };
  const isTextShort = [title, message].join('').length <= MAX_SHORT_TEXT_LENGTH;

  return (
    <View style={[styles.notice, tintStyle, style]} {...viewProps}>
      <View style={[layout.row, styles.content, isTextShort && styles.shortContent]}>
        <Icon name={icon} color={tint ?? colors.info} />
        <View style={layout.fill}>
          {Boolean(title) && (
            <AppText variant="label" weight="bold" color={tint}>
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText
              variant="label"
              weight="medium"
              color={tint ? colors.text : colors.secondaryText}
            >
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action wraps to its own line when the text would get less than its flexBasis.
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  shortContent: { flexBasis: 150 },
});
