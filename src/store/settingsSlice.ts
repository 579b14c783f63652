import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { createSettings, type Preferences } from '../domain/settings/settings';
import { preferencesSchema } from '../persistence/settingsSchemas';
import { dataLoaded, loadFailed } from './events';

export const settingsSlice = createSlice({
  name: 'settings',
  // `createAppStore` preloads the device's language and a real install id.
  initialState: createSettings('', 'en'),
  reducers: {
    /** Ignores an invalid change, which would be saved and then fail the next launch. */
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      if (v.is(preferencesSchema, { ...state, ...action.payload })) {
        Object.assign(state, action.payload);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataLoaded, (_state, { payload }) => payload.settings)
      .addCase(loadFailed, (state, { payload }) => payload.settings ?? state),
});

export const { preferencesChanged } = settingsSlice.actions;
