import { useEffect, useState } from 'react';

import { questionBank } from '../../../../content';
import { getMockResult, type MockResult } from '../../../../domain/mockExam/mockResult';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { reportError } from '../../../../store/errorThunks';
import { loadMockAttempt } from '../../../../store/mockThunks';

type ResultState = { phase: 'loading' | 'failed' } | { phase: 'ready'; result: MockResult };

export function useMockResult(attemptId: string): { state: ResultState; retry: () => void } {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ResultState>({ phase: 'loading' });
  const isLoading = state.phase === 'loading';

  useEffect(() => {
    if (isLoading) {
      dispatch(loadMockAttempt(attemptId))
        .then(attempt => setState({ phase: 'ready', result: getMockResult(attempt, questionBank) }))
        .catch((error: unknown) => {
          dispatch(reportError('loadMockAttempt', error));
          setState({ phase: 'failed' });
        });
    }
  }, [attemptId, dispatch, isLoading]);

  return { state, retry: () => setState({ phase: 'loading' }) };
}
