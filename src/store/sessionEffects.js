import { baseApi } from '../services/baseApi';
import { selectCurrentUser } from './currentUserSlice';
import { endSession, sessionEnded, sessionStarted } from './sessionSlice';

export const TOKEN_STORAGE_KEY = 'pitchlight.sessionToken';

export function restoreSession() {
  return async (dispatch, getState, { secureStorage }) => {
    // The iOS keychain survives a reinstall, so a token without a stored user is ignored.
    const user = selectCurrentUser(getState());
    if (!user) return;
    const token = await secureStorage.getItemAsync(TOKEN_STORAGE_KEY);
    dispatch(token ? sessionStarted({ token, user }) : endSession('expired'));
  };
}

export function startSessionEffects(startListening) {
  startListening({
    actionCreator: sessionStarted,
    effect: async ({ payload }, { dispatch, extra }) => {
      dispatch(baseApi.util.invalidateTags(['UserContent']));
      await extra.secureStorage.setItemAsync(TOKEN_STORAGE_KEY, payload.token);
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(baseApi.util.resetApiState());
      await extra.secureStorage.deleteItemAsync(TOKEN_STORAGE_KEY);
    },
  });
}
