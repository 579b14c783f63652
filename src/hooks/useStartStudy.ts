import { useNavigation } from '@react-navigation/native';

import type { StudyRequest } from '../domain/study/session';
import { startSession } from '../store/studyThunks';
import { useAppDispatch } from './useAppStore';

/** Returns a function that builds the queue for `request` and opens the study screen on it. */
export function useStartStudy(): (request: StudyRequest) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return request => {
    // There is one session, so a study screen that is already in the stack is reused.
    navigation.navigate('Study', undefined, { pop: true });
    // Both changes render together. In this order, the covered screen no longer follows the store.
    dispatch(startSession(request));
  };
}
