import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useSignIn } from '../../context/SignInContext';
import { useMember } from '../../hooks/useMember';
import { selectUnsyncedChecklistCount } from '../../store/checklistsSlice';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Notice from '../common/Notice';

/** Says whether the checklists are in the account or only on this phone. */
export default function ChecklistStorageStatus() {
  const { t } = useTranslation();
  const member = useMember();
  const { runAsMember } = useSignIn();
  const unsyncedCount = useSelector(selectUnsyncedChecklistCount);
  const isSynced = unsyncedCount === 0;

  if (!member) {
    return (
      <Notice
        icon="phone-portrait-outline"
        title={t('checklists.storage.guest')}
        message={t('signIn.reasons.checklist')}
        action={{ label: t('common.signIn'), onPress: () => runAsMember('checklist') }}
      />
    );
  }
  return (
    <View style={[layout.compactRow, styles.status]}>
      <Icon
        name={isSynced ? 'cloud-done-outline' : 'cloud-upload-outline'}
        size={16}
        color={isSynced ? colors.success : colors.secondaryText}
      />
      <AppText variant="caption" color={colors.secondaryText} style={layout.shrink}>
        {isSynced
          ? t('checklists.storage.synced')
          : t('checklists.storage.unsynced', { count: unsyncedCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center', paddingTop: spacing.xs },
});
