import { createSlice } from '@reduxjs/toolkit';
import { alertsApi } from '../services/alertsApi';
import { pushApi } from '../services/pushApi';
import { sessionEnded } from './sessionSlice';

const { cancelAlert, listCurrentAlerts } = alertsApi.endpoints;
const { deletePushToken, registerPushToken } = pushApi.endpoints;

const initialState = { currentAlerts: null, fetchedAt: null, isPushTokenRegistered: false };

/** The member's current alerts are stored, so that Home shows them offline. */
export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(listCurrentAlerts.matchFulfilled, (state, { payload, meta }) => {
        state.fetchedAt = meta.fulfilledTimeStamp;
        state.currentAlerts = payload;
      })
      .addMatcher(cancelAlert.matchFulfilled, (state, { meta }) => {
        state.currentAlerts &&= state.currentAlerts.filter(
          ({ id }) => id !== meta.arg.originalArgs,
        );
      })
      .addMatcher(registerPushToken.matchFulfilled, (state) => {
        state.isPushTokenRegistered = true;
      })
      .addMatcher(deletePushToken.matchFulfilled, (state) => {
        state.isPushTokenRegistered = false;
      }),
  selectors: {
    selectCurrentAlerts: (state) => state.currentAlerts,
    selectAlertsFetchedAt: (state) => state.fetchedAt,
    selectIsPushTokenRegistered: (state) => state.isPushTokenRegistered,
  },
});

export const { selectAlertsFetchedAt, selectCurrentAlerts, selectIsPushTokenRegistered } =
  alertsSlice.selectors;
