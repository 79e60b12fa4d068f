import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../../services/api/generated';

interface PreferencesState {
  /** Null until the first launch adopts the phone's language. */
  language: Locale | null;
  /** Absent until the user chooses a country in Explore. */
  exploreCountry?: string;
}

const initialState: PreferencesState = { language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Locale>) {
      state.language = action.payload;
    },
    exploreCountrySelected(state, action: PayloadAction<string>) {
      state.exploreCountry = action.payload;
    },
  },
});

export const { exploreCountrySelected, languageSelected } =
  preferencesSlice.actions;
