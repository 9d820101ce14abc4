import { createSlice } from '@reduxjs/toolkit';

export const bookmarksSlice = createSlice({ name: 'bookmarks', initialState: {}, reducers: {} });
