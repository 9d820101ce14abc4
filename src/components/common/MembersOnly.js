import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../context/SignInContext';
import { useMember } from '../../hooks/useMember';
import EmptyState from './EmptyState';

/** Renders `children` for a member, and for a guest what signing in adds (`signIn.reasons.<reason>`). */
export default function MembersOnly({ reason, children }) {
  const { t } = useTranslation();
  const { runAsMember } = useSignIn();
  const member = useMember();
  if (member) return children;

  return (
    <EmptyState
      scene="mountain"
      title={t('signIn.title')}
      message={t(`signIn.reasons.${reason}`)}
      action={{ label: t('common.signIn'), onPress: () => runAsMember(reason) }}
    />
  );
}
