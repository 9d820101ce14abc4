import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { changeConflicted, selectChecklist } from '../store/checklistsSlice';

/**
 * Returns the checklist of the Checklist route. When a conflict moves this phone's edits to a copy,
 * the route moves with them, so that the user carries on with what they were looking at.
 */
export function useRouteChecklist(checklistId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    function openCopy({ payload }) {
      if (payload.checklistId === checklistId && payload.copy) {
        navigation.setParams({ checklistId: payload.copy.id });
      }
    }
    return dispatch(addListener({ actionCreator: changeConflicted, effect: openCopy }));
  }, [checklistId, dispatch, navigation]);

  return useSelector((state) => selectChecklist(state, checklistId));
}
