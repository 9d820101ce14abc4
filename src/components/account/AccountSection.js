import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import SignOutDialog from './SignOutDialog';

export default function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('account.title')} />
      <ListCard>
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          trailing={null}
          onPress={() => setIsSignOutDialogOpen(true)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <SignOutDialog isOpen={isSignOutDialogOpen} onClose={() => setIsSignOutDialogOpen(false)} />
    </>
  );
}
