import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { ReducedMotionContext, useSystemReducedMotion } from '../../hooks/useReducedMotion';
import { getI18n } from '../../i18n';
import { selectSettings } from '../../store/selectors';
import { ThemeContext, themes } from '../../theme';

/** Provides the language, colour scheme and motion that the learner and the system ask for. */
export function PreferenceProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useAppSelector(state => selectSettings(state).language);
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const systemColorScheme = useColorScheme();
  const isMotionReduced = useSystemReducedMotion();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <ThemeContext value={isDark ? themes.dark : themes.light}>
        <ReducedMotionContext value={isMotionReduced}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          {children}
        </ReducedMotionContext>
      </ThemeContext>
    </I18nextProvider>
  );
}
