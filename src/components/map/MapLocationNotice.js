import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE } from '../../styles/tokens';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import PermissionNotice from '../common/PermissionNotice';
import { mapStyles } from './mapStyles';

/** Explains why the map shows the country. `problem` is a key of `map.location`. */
export default function MapLocationNotice({ problem, onDismiss }) {
  const { t } = useTranslation();
  const ProblemNotice = problem === 'denied' ? PermissionNotice : Notice;

  return (
    <View>
      <ProblemNotice
        role="alert"
        icon="location-outline"
        message={t(`map.location.${problem}`)}
        style={[mapStyles.floatingPanel, styles.notice]}
      />
      <IconButton
        variant="plain"
        icon="close"
        color={colors.secondaryText}
        label={t('common.close')}
        onPress={onDismiss}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, paddingRight: 30 },
  closeButton: { position: 'absolute', top: 0, right: 0 },
});
