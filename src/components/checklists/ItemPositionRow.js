import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

/** Moves `item` within its category without dragging. */
export default function ItemPositionRow({ item, items, onMove }) {
  const { t } = useTranslation();
  const categoryItems = items.filter(({ category }) => category === item.category);
  const position = categoryItems.filter(({ order }) => order < item.order).length + 1;

  return (
    <View style={layout.compactRow}>
      <AppText variant="bodyLarge" weight="semiBold" style={layout.fill}>
        {t('checklists.position')}
      </AppText>
      <IconButton
        icon="arrow-up"
        label={t('checklists.moveUp')}
        isDisabled={position === 1}
        onPress={() => onMove(item, item.order - 1)}
      />
      <AppText variant="title" align="center" aria-live="polite" style={styles.position}>
        {position}
      </AppText>
      <IconButton
        icon="arrow-down"
        label={t('checklists.moveDown')}
        isDisabled={position >= categoryItems.length}
        onPress={() => onMove(item, item.order + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 32 },
});
