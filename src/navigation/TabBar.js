import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import ScalePressable from '../components/common/ScalePressable';
import { colors, MIN_TOUCH_SIZE, spacing } from '../styles/tokens';
import { tabRoutes } from './routes/tabRoutes';

/** Sizes each tab by its label, so that five labels fit a 320-point screen untruncated. */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function handlePress(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabRoutes.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.accentBright : colors.secondaryText;
        return (
          <ScalePressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handlePress(state.routes[index])}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              variant="badge"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE + spacing.md,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
});
