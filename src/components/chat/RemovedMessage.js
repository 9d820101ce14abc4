import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radii } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

export default function RemovedMessage() {
  const { t } = useTranslation();
  return (
    <View style={[layout.compactRow, layout.shrink, styles.outline]}>
      <Icon name="eye-off-outline" size={16} color={colors.secondaryText} />
      <AppText variant="caption" color={colors.secondaryText} style={layout.shrink}>
        {t('common.removedByModerator')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
