import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import EmptyState from './EmptyState';
import MembersOnly from './MembersOnly';

/** Like MembersOnly, and also keeps a suspended member from a form that the server would refuse. */
export default function ContributorsOnly({ reason, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  if (!member?.isSuspended) return <MembersOnly reason={reason}>{children}</MembersOnly>;

  return (
    <EmptyState
      scene="valley"
      icon="lock-closed-outline"
      title={t('account.profile.suspendedTitle')}
      message={t('account.profile.suspendedMessage')}
      action={{
        label: t('signIn.rules.title'),
        onPress: () => navigation.navigate('CommunityRules'),
      }}
    />
  );
}
