import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: 'device' },
  reducers: {
    /** Payload: 'device', 'en' or 'ko'. */
    languageSelected(state, { payload }) {
      state.language = payload;
    },
  },
  selectors: {
    selectLanguagePreference: (state) => state.language,
  },
});

export const { languageSelected } = preferencesSlice.actions;
export const { selectLanguagePreference } = preferencesSlice.selectors;
