import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../styles/tokens';
import { parseInstructions } from '../../utils/recipes';
import AppText from '../common/AppText';
import LinkifiedText from '../common/LinkifiedText';
import SectionHeader from '../common/SectionHeader';

const STEP_BADGE_SIZE = 28;

/** Numbered steps in large type, to be read from beside the stove. */
export default function RecipeInstructions({ body }) {
  const { t } = useTranslation();
  return (
    <View style={styles.instructions}>
      <SectionHeader title={t('community.recipe.instructions')} />
      {parseInstructions(body).map(({ stepNumber, text }, index) =>
        stepNumber === null ? (
          <LinkifiedText key={index} variant="bodyLarge" color={colors.secondaryText} text={text} />
        ) : (
          <View key={index} style={styles.step}>
            <View style={styles.badge}>
              <AppText weight="bold" color={colors.accentBright} maxFontSizeMultiplier={1.2}>
                {stepNumber}
              </AppText>
            </View>
            <LinkifiedText text={text} style={styles.stepText} />
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  badge: {
    width: STEP_BADGE_SIZE,
    height: STEP_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STEP_BADGE_SIZE / 2,
    backgroundColor: applyOpacity(colors.accent, 0.18),
  },
  stepText: { flex: 1, fontSize: 17, lineHeight: 27 },
});
