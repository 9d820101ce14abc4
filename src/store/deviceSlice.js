import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { connectivityChanged, foregroundChanged } = deviceSlice.actions;
export const { selectIsForeground, selectIsOnline } = deviceSlice.selectors;
