import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createSettings, type Preferences } from '../domain/settings/settings';
import { dataLoaded, loadFailed } from './events';

export const settingsSlice = createSlice({
  name: 'settings',
  // `createAppStore` preloads the device's language and a real install id.
  initialState: createSettings('', 'en'),
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataLoaded, (_state, { payload }) => payload.settings)
      .addCase(loadFailed, (state, { payload }) => payload.settings ?? state),
});

export const { preferencesChanged } = settingsSlice.actions;
