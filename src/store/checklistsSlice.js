import { createSlice } from '@reduxjs/toolkit';

export const checklistsSlice = createSlice({ name: 'checklists', initialState: {}, reducers: {} });
