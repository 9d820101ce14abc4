import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import RoundLandscape from '../illustrations/RoundLandscape';
import AppText from './AppText';
import Button from './Button';

const COMPACT_ILLUSTRATION_SIZE = 132;

/**
 * An illustration, one sentence and the next action (`{ label, onPress }`). It fills the screen and
 * scrolls if it must; `isCompact` is the form for a section inside scrolling content.
 */
export default function EmptyState({
  scene = 'lake',
  icon,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}) {
  const { height } = useWindowDimensions();
  const content = (
    <View style={styles.content}>
      <RoundLandscape
        scene={scene}
        icon={icon}
        size={isCompact ? COMPACT_ILLUSTRATION_SIZE : height * 0.3}
      />
      <AppText role="heading" variant={isCompact ? 'subtitle' : 'title'} align="center">
        {title}
      </AppText>
      <AppText color={colors.secondaryText} align="center" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant={isCompact ? 'outline' : 'primary'}
          isCompact={isCompact}
          style={styles.action}
          {...action}
        />
      )}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );

  if (isCompact) return content;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxl },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  message: { maxWidth: 290 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
