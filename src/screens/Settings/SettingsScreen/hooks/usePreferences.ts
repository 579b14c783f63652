import type { Preferences } from '../../../../domain/settings/settings';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { selectSettings } from '../../../../store/selectors';
import { preferencesChanged } from '../../../../store/settingsSlice';

/** The preferences, and a function that applies and saves a change at once. */
export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectSettings), changes => dispatch(preferencesChanged(changes))];
}
