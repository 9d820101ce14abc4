import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, spacing } from '../../styles/tokens';
import { formatCookTime } from '../../utils/recipes';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import ScalePressable from '../common/ScalePressable';
import LikeButton from './LikeButton';
import PostImage from './PostImage';

function RecipeCard({ recipe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [coverPhoto] = recipe.photos;
  const cookTime = formatCookTime(recipe.cookMinutes);

  return (
    <Card style={styles.card}>
      <ScalePressable
        aria-label={`${recipe.title}, ${cookTime}`}
        pressedScale={0.98}
        onPress={() => navigation.navigate('PostDetail', { postId: recipe.id })}
        style={styles.content}
      >
        <View style={styles.cover}>
          {coverPhoto ? (
            <PostImage photo={coverPhoto} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="restaurant-outline" size={40} color={colors.accent} />
          )}
          <Pill icon="time-outline" label={cookTime} color={colors.text} style={styles.cookTime} />
        </View>
        <AppText weight="semiBold" numberOfLines={2} style={styles.title}>
          {recipe.title}
        </AppText>
      </ScalePressable>
      <View style={[layout.compactRow, styles.footer]}>
        <AppText variant="caption" color={colors.secondaryText} style={layout.fill}>
          {t('community.recipe.servingCount', { servings: recipe.servings })}
        </AppText>
        <LikeButton post={recipe} />
      </View>
    </Card>
  );
}

export default memo(RecipeCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  content: { flexGrow: 1 },
  cover: {
    aspectRatio: 1.15,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(colors.accent, 0.1),
  },
  cookTime: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.floatingBackground,
  },
  title: { paddingHorizontal: spacing.md, paddingTop: 10 },
  footer: { paddingLeft: spacing.md },
});
