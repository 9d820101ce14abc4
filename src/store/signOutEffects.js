import { isAnyOf } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { accountApi } from '../services/accountApi';
import { connectivityChanged, foregroundChanged } from './deviceSlice';
import { endSession, selectToken, sessionStarted } from './sessionSlice';

const UNREVOKED_TOKEN_STORAGE_KEY = 'pitchlight.unrevokedToken';

const isLaunch = (action) => action.type === REMEMBER_REHYDRATED;

/** Signs out on the phone only. The server sends pushes until a later attempt revokes the token. */
export function signOutLocally() {
  return async (dispatch, getState, { secureStorage }) => {
    await secureStorage.setItemAsync(UNREVOKED_TOKEN_STORAGE_KEY, selectToken(getState()));
    dispatch(endSession('signedOut'));
  };
}

export function startSignOutEffects(startListening) {
  startListening({
    matcher: isAnyOf(isLaunch, connectivityChanged, foregroundChanged, sessionStarted),
    effect: async (_action, { dispatch, extra: { secureStorage } }) => {
      const token = await secureStorage.getItemAsync(UNREVOKED_TOKEN_STORAGE_KEY);
      if (!token) return;
      const { error } = await dispatch(
        accountApi.endpoints.revokeToken.initiate(token, { track: false }),
      );
      if (!error) await secureStorage.deleteItemAsync(UNREVOKED_TOKEN_STORAGE_KEY);
    },
  });
}
