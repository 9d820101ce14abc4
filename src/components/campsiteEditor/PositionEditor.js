import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserLocation } from '../../hooks/useUserLocation';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import FormTextField from '../common/FormTextField';
import PermissionNotice from '../common/PermissionNotice';

const COORDINATE_NAMES = ['lat', 'lng'];

export default function PositionEditor({ campsiteForm }) {
  const { t } = useTranslation();
  const { requestLocation } = useUserLocation();
  const [requestStatus, setRequestStatus] = useState('idle');

  async function fillCurrentPosition() {
    setRequestStatus('pending');
    const { position } = await requestLocation();
    setRequestStatus(position ? 'idle' : 'failed');
    if (!position) return;
    for (const name of COORDINATE_NAMES) {
      campsiteForm.setFormValue(name, String(position[name]));
    }
  }

  return (
    <>
      <View style={styles.coordinates}>
        {COORDINATE_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={campsiteForm.control}
            name={name}
            label={t(`moderation.editor.fields.${name}`)}
            inputMode="decimal"
            style={layout.fill}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        icon="locate-outline"
        isCompact
        label={t('moderation.editor.useLocation')}
        isLoading={requestStatus === 'pending'}
        onPress={fillCurrentPosition}
      />
      {requestStatus === 'failed' && (
        <PermissionNotice icon="location-outline" message={t('moderation.editor.locationOff')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  coordinates: { flexDirection: 'row', gap: spacing.md },
});
