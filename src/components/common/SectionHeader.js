import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Button from './Button';

/** A tracked uppercase label, with an optional `detail` text or `action` (`{ label, onPress }`). */
export default function SectionHeader({ title, detail, action, style }) {
  return (
    <View style={[layout.row, action ? styles.headerWithAction : styles.header, style]}>
      <AppText role="heading" variant="overline" color={colors.secondaryText} style={layout.fill}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color={colors.secondaryText}>
          {detail}
        </AppText>
      )}
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.md },
  // The margins cancel the button's touch padding, so both forms have the same visible spacing.
  headerWithAction: { marginBottom: -spacing.md, marginRight: -spacing.sm },
});
