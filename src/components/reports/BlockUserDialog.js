import { useBlockUserMutation } from '../../services/reportsApi';
import UserActionDialog from './UserActionDialog';

/** Open while `author` is not null. Open it only for a member. */
export default function BlockUserDialog({ author, onClose, onBlocked }) {
  const mutation = useBlockUserMutation();
  return (
    <UserActionDialog
      user={author}
      keyPrefix="reports.block"
      mutation={mutation}
      onClose={onClose}
      onSuccess={onBlocked}
    />
  );
}
