import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/deviceSlice';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
