import { useSelector } from 'react-redux';
import { asFailure, isFinal } from '../api/failure';
import { recallAnswer } from '../offline/cache';
import type { store } from '../store/store';

/** Whether an earlier answer is standing in for a read that the server, though in reach, has failed. */
export const useStale = (): boolean =>
  useSelector(({ api }: ReturnType<typeof store.getState>) =>
    Object.values(api.queries).some((query) => {
      if (!query?.error) return false;
      const failure = asFailure(query.error);
      return (
        failure.status !== 0 && !isFinal(failure) && Boolean(query.data ?? recallAnswer(String(query.originalArgs)))
      );
    }),
  );
