import { createSlice } from '@reduxjs/toolkit';

export const forecastCacheSlice = createSlice({
  name: 'forecastCache',
  initialState: {},
  reducers: {},
});
