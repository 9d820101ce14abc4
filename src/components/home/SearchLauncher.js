import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ScalePressable from '../common/ScalePressable';

/** Has the look of a search field, and opens Search at its field or its filters. */
export default function SearchLauncher() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <ScalePressable
        aria-label={t('home.search')}
        pressedScale={0.98}
        onPress={() => navigation.navigate('Search', { initialControl: 'query' })}
        style={[layout.compactRow, styles.field]}
      >
        <Icon name="search" color={colors.secondaryText} />
        <AppText
          variant="bodyLarge"
          color={colors.secondaryText}
          numberOfLines={1}
          style={layout.fill}
        >
          {t('search.placeholder')}
        </AppText>
      </ScalePressable>
      <IconButton
        variant="plain"
        icon="options-outline"
        color={colors.accentBright}
        label={t('home.searchByFilters')}
        onPress={() => navigation.navigate('Search', { initialControl: 'filters' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  field: { flex: 1, minHeight: 48, paddingLeft: spacing.lg },
});
