/** The Redux store. It holds client state only; server data is in the query cache. */
import { combineReducers, configureStore } from '@reduxjs/toolkit';

import { sessionReducer } from './slices/sessionSlice';
import { settingsReducer } from './slices/settingsSlice';

const rootReducer = combineReducers({ session: sessionReducer, settings: settingsReducer });

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof configureStore<RootState>>;
export type AppDispatch = AppStore['dispatch'];

export function createStore(): AppStore {
  return configureStore({ reducer: rootReducer });
}
