import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../../services/api/generated';

interface PreferencesState {
  /** Null until the first launch adopts the phone's language. */
  language: Locale | null;
}

const initialState: PreferencesState = { language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Locale>) {
      state.language = action.payload;
    },
  },
});

export const { languageSelected } = preferencesSlice.actions;
