import { useSelector } from 'react-redux';
import { useListCurrentAlertsQuery } from '../services/alertsApi';
import { selectCurrentAlerts } from '../store/alertsSlice';
import { useLiveMemberQueryOptions } from './useLiveMemberQueryOptions';

/** `alerts` is the stored list: null for a guest, and until the member's first response. */
export function useCurrentAlerts() {
  const options = useLiveMemberQueryOptions();
  const { error, isFetching, refetch } = useListCurrentAlertsQuery(undefined, options);
  const alerts = useSelector(selectCurrentAlerts);
  return { alerts, error: isFetching ? undefined : error, refetch };
}
