import { createSlice } from '@reduxjs/toolkit';

export const campsiteCacheSlice = createSlice({
  name: 'campsiteCache',
  initialState: {},
  reducers: {},
});
