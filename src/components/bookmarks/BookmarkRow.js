import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { applyOpacity, colors, radii, spacing } from '../../styles/tokens';
import CampsiteCard from '../campsites/CampsiteCard';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** A swipe of this many points removes the bookmark on release. */
const REMOVE_DISTANCE = 110;

/** The card's bookmark button is the accessible alternative to the swipe. */
export default function BookmarkRow({ campsite, onRemove }) {
  const { t } = useTranslation();

  function renderRemoveAction() {
    return (
      <View aria-hidden style={styles.action}>
        <View style={styles.actionLabel}>
          <Icon name="trash-outline" size={24} color={colors.danger} />
          <AppText variant="label" color={colors.danger}>
            {t('bookmarks.swipeAction')}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <Swipeable
      // A recycled row must not inherit the swipe offset of the row that was removed.
      key={campsite.id}
      rightThreshold={REMOVE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderRemoveAction}
      onSwipeableOpen={onRemove}
      containerStyle={styles.container}
      childrenContainerStyle={styles.cardBackground}
    >
      <CampsiteCard campsite={campsite} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md, overflow: 'visible' },
  // A pressed card is translucent, and the action would show through it.
  cardBackground: { borderRadius: radii.card, backgroundColor: colors.background },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: applyOpacity(colors.danger, 0.15),
  },
  actionLabel: { width: REMOVE_DISTANCE, alignItems: 'center', gap: spacing.xs },
});
