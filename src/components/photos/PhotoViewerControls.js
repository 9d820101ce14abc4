import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

/** Buttons for what swiping does in the photo viewer. */
export default function PhotoViewerControls({ index, photoCount, onSelectIndex, onClose }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <>
      <IconButton
        variant="floating"
        icon="close"
        label={t('common.close')}
        onPress={onClose}
        style={[styles.closeButton, { top: top + spacing.md }]}
      />
      {photoCount > 1 && (
        <View style={[layout.compactRow, styles.pager, { bottom: bottom + spacing.lg }]}>
          <IconButton
            variant="plain"
            icon="chevron-back"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
          <AppText variant="label" aria-live="polite">{`${index + 1} / ${photoCount}`}</AppText>
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label={t('photos.next')}
            isDisabled={index === photoCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: spacing.gutter },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.floatingBackground,
  },
});
