import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useBlockUserMutation, useUnblockUserMutation } from '../../services/reportsApi';
import { formatSeoulTime } from '../../utils/seoulTime';
import UserCard from './UserCard';

export default function BlockedUserCard({ user }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [blockUser] = useBlockUserMutation();
  const [unblockUser, { isLoading }] = useUnblockUserMutation();
  const { id, nickname, blockedAt } = user;

  async function handleUnblock() {
    const { error } = await unblockUser(id);
    if (error) return showError(error);
    showSnackbar(t('reports.blocked.unblocked', { nickname }), {
      label: t('common.undo'),
      onPress: () => blockUser(id).unwrap().catch(showError),
    });
  }

  return (
    <UserCard
      user={user}
      caption={t('reports.since', { date: formatSeoulTime(blockedAt, 'dayMonthYear') })}
      action={{
        label: t('reports.blocked.unblock'),
        'aria-label': t('reports.blocked.unblockUser', { nickname }),
        isLoading,
        onPress: handleUnblock,
      }}
    />
  );
}
