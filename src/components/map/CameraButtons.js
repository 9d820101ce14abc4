import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import IconButton from '../common/IconButton';

/** Below this zoom, the country is already in view. */
const MIN_RESET_ZOOM = 7.2;

export default function CameraButtons({ camera, location }) {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {camera.zoom >= MIN_RESET_ZOOM && (
        <IconButton
          variant="floating"
          icon="contract-outline"
          label={t('map.showCountry')}
          onPress={camera.showCountry}
        />
      )}
      <IconButton
        variant="floating"
        icon="locate"
        color={colors.accentBright}
        label={t('map.locate')}
        isLoading={location.isLocating}
        onPress={location.locateUser}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { marginLeft: 'auto', gap: spacing.sm },
});
