import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { formatCookTime } from '../../utils/recipes';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

export default function RecipeFacts({ recipe: { cookMinutes, servings } }) {
  const { t } = useTranslation();
  const facts = [
    { icon: 'time-outline', text: formatCookTime(cookMinutes) },
    { icon: 'people-outline', text: t('community.recipe.servingCount', { servings }) },
  ];

  return (
    <View style={styles.facts}>
      {facts.map(({ icon, text }) => (
        <Card key={icon} style={[layout.compactRow, styles.fact]}>
          <Icon name={icon} size={22} color={colors.accentBright} />
          <AppText variant="subtitle" style={layout.shrink}>
            {text}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', gap: spacing.md },
  fact: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
