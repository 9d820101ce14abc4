import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import CampsitePicker from '../campsites/CampsitePicker';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';

/** Edits the form field `campsite`, which is `{ id, name }` or null. */
export default function CampsiteTagField({ control }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value: campsite, onChange } = useController({ control, name: 'campsite' }).field;
  const closePicker = () => setIsPickerOpen(false);

  function handleSelect({ id, name }) {
    onChange({ id, name });
    closePicker();
  }

  return (
    <>
      <ListCard>
        {campsite ? (
          <ListRow
            icon="location"
            title={campsite.name}
            subtitle={t('community.compose.taggedCampsite')}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                color={colors.secondaryText}
                label={t('community.compose.removeCampsite')}
                onPress={() => onChange(null)}
              />
            }
          />
        ) : (
          <ListRow
            icon="location-outline"
            title={t('community.compose.tagCampsite')}
            subtitle={t('community.compose.tagCampsiteHint')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        backdropColor={colors.background}
        visible={isPickerOpen}
        onRequestClose={closePicker}
      >
        <Screen>
          <View style={[layout.row, styles.pickerHeader]}>
            <IconButton icon="close" label={t('common.close')} onPress={closePicker} />
            <AppText role="heading" variant="title" style={layout.fill}>
              {t('community.compose.tagCampsite')}
            </AppText>
          </View>
          <CampsitePicker onSelect={handleSelect} />
        </Screen>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  pickerHeader: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
