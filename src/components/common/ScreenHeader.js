import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from './AppText';
import BackButton from './BackButton';

/** The header of a stack screen. `children` are its trailing controls. */
export default function ScreenHeader({ title, subtitle, children }) {
  return (
    <View style={[layout.row, styles.header]}>
      <BackButton />
      <View style={layout.fill}>
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.05}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
