import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { api } from '../api/api';
import { sessionSlice } from './session';

export const store = configureStore({
  reducer: { session: sessionSlice.reducer, api: api.reducer },
  middleware: (standard) => standard({ immutableCheck: false, serializableCheck: false }).concat(api.middleware),
});

type State = ReturnType<typeof store.getState>;

export const useSession = <T>(pick: (session: State['session']) => T): T =>
  useSelector((state: State) => pick(state.session));
