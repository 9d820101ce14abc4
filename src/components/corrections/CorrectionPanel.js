import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignIn } from '../../context/SignInContext';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ChipGroup from '../common/ChipGroup';

const SHORTCUT_FIELDS = ['amenities', 'floorTypes', 'photos', 'reservationOpensAt', 'closure'];

export default function CorrectionPanel({ campsite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAsMember } = useSignIn();

  function openForm(field) {
    runAsMember('correction', () =>
      navigation.navigate('CorrectionForm', { campsiteId: campsite.id, ...(field && { field }) }),
    );
  }

  return (
    <Card style={layout.stack}>
      <View style={styles.labels}>
        <AppText role="heading" variant="subtitle">
          {t('corrections.panel.title')}
        </AppText>
        <AppText color={colors.secondaryText}>{t('corrections.panel.message')}</AppText>
      </View>
      <ChipGroup
        values={SHORTCUT_FIELDS}
        selectedValues={[]}
        getLabel={(field) => t(`corrections.fields.${field}`)}
        onSelect={openForm}
      />
      <Button
        variant="outline"
        icon="create-outline"
        isCompact
        label={t('corrections.panel.open')}
        onPress={() => openForm()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { gap: spacing.xs },
});
