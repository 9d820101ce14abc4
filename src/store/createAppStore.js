import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberReducer } from 'redux-remember';
import { baseApi } from '../services/baseApi';
import { alertsSlice } from './alertsSlice';
import { blockedUserIdsSlice } from './blockedUserIdsSlice';
import { bookmarksSlice } from './bookmarksSlice';
import { campsiteCacheSlice } from './campsiteCacheSlice';
import { chatRoomsSlice } from './chatRoomsSlice';
import { chatSlice } from './chatSlice';
import { startChecklistEffects } from './checklistEffects';
import { checklistsSlice } from './checklistsSlice';
import { currentUserSlice } from './currentUserSlice';
import { deviceSlice } from './deviceSlice';
import { draftsSlice } from './draftsSlice';
import { forecastCacheSlice } from './forecastCacheSlice';
import { createPersistence } from './persistence';
import { postCacheSlice } from './postCacheSlice';
import { preferencesSlice } from './preferencesSlice';
import { restoreSession, startSessionEffects } from './sessionEffects';
import { sessionSlice } from './sessionSlice';
import { startSignOutEffects } from './signOutEffects';

const persistedSlices = [
  alertsSlice,
  blockedUserIdsSlice,
  bookmarksSlice,
  campsiteCacheSlice,
  chatSlice,
  checklistsSlice,
  currentUserSlice,
  draftsSlice,
  forecastCacheSlice,
  postCacheSlice,
  preferencesSlice,
];

/**
 * Resolves to the store once the stored state and the session are restored. Rejects when storage
 * cannot be read, because an empty store would overwrite it. Thunks and listeners receive
 * `adapters` as their extra argument.
 */
export async function createAppStore(adapters) {
  const { middleware, startListening } = createListenerMiddleware({ extra: adapters });
  startSessionEffects(startListening);
  startSignOutEffects(startListening);
  startChecklistEffects(startListening);

  let store;
  await new Promise((resolve, reject) => {
    startListening({ type: REMEMBER_REHYDRATED, effect: resolve });
    store = configureStore({
      reducer: rememberReducer(
        combineSlices(baseApi, chatRoomsSlice, deviceSlice, sessionSlice, ...persistedSlices),
      ),
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({
          thunk: { extraArgument: adapters },
          // Both checks would walk thousands of cached map markers on every action.
          immutableCheck: false,
          serializableCheck: false,
        })
          .prepend(middleware)
          .concat(baseApi.middleware),
      // Prepended, so that the rehydration action passes through the middleware.
      enhancers: (getDefaultEnhancers) =>
        getDefaultEnhancers().prepend(createPersistence(persistedSlices, reject)),
    });
  });

  await store.dispatch(restoreSession());
  return store;
}
