import { addEventListener as addNetworkListener, configure } from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { connectivityChanged, foregroundChanged } from './deviceSlice';

// NetInfo's reachability probe would poll a third-party host.
configure({ reachabilityShouldRun: () => false });

/** Forwards network and foreground changes to the store. Returns a function that unsubscribes. */
export function subscribeToDevice(store) {
  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const removeNetworkListener = addNetworkListener(({ isConnected }) => {
        // isConnected is null while the state is unknown.
        const isOnline = isConnected !== false;
        if (isOnline === store.getState().device.isOnline) return;
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      });

      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        // iOS reports `inactive` under a system dialog, while the app is still on screen.
        const isForeground = appState !== 'background';
        if (isForeground === store.getState().device.isForeground) return;
        dispatch(foregroundChanged(isForeground));
        dispatch(isForeground ? onFocus() : onFocusLost());
      });

      return () => {
        removeNetworkListener();
        appStateSubscription.remove();
      };
    },
  );
}
