import { useDispatch } from 'react-redux';
import { baseApi } from '../services/baseApi';
import { usePullToRefresh } from './usePullToRefresh';

/** Returns a `refreshControl` that refetches every query providing one of `tags`. */
export function useTagRefresh(tags) {
  const dispatch = useDispatch();
  return usePullToRefresh(() => {
    dispatch(baseApi.util.invalidateTags(tags));
    return Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  });
}
