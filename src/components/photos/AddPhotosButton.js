import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';

export default function AddPhotosButton({ isPermissionDenied, onPress }) {
  const { t } = useTranslation();
  const hint = t(isPermissionDenied ? 'photos.permissionHint' : 'photos.limitHint');

  return (
    <ScalePressable
      aria-label={t('photos.add')}
      accessibilityHint={hint}
      pressedScale={0.98}
      onPress={onPress}
      style={[layout.row, styles.area]}
    >
      <Icon
        name={isPermissionDenied ? 'lock-closed-outline' : 'images-outline'}
        size={26}
        color={colors.accentBright}
      />
      <View style={layout.shrink}>
        <AppText weight="bold">{t('photos.add')}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {hint}
        </AppText>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  area: {
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.accent, 0.55),
    backgroundColor: applyOpacity(colors.accent, 0.05),
  },
});
