import { useSelector } from 'react-redux';
import { useGetCurrentUserQuery } from '../services/sessionApi';
import { selectToken } from '../store/sessionSlice';

/** Refetches the user at launch and on foreground, which also detects a revoked session. */
export function useCurrentUserSync() {
  const token = useSelector(selectToken);
  useGetCurrentUserQuery(undefined, { skip: !token, refetchOnFocus: true });
}
