import { useSelector } from 'react-redux';
import { selectMember } from '../store/currentUserSlice';

/** @returns {import('../services/apiTypes').User | null} Null for a guest. */
export function useMember() {
  return useSelector(selectMember);
}
