import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { SaveErrorFrame } from './src/components/organisms/SaveErrorFrame';
import { ToastProvider } from './src/components/organisms/Toast';
import { PreferenceProvider } from './src/components/templates/PreferenceProvider';
import { ScreenTapGuard } from './src/components/templates/ScreenTapGuard';
import { useAppDispatch } from './src/hooks/useAppStore';
import { useClockSync } from './src/hooks/useClockSync';
import { useLaunch } from './src/hooks/useLaunch';
import { useReminderSync } from './src/hooks/useReminderSync';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/Launch/CrashScreen';
import type { Services } from './src/services';
import { createAppStore } from './src/store';
import { reportError } from './src/store/errorThunks';

/** A leaf of the tree, so that the state these hooks watch re-renders nothing else. */
function BackgroundTasks(): null {
  useLaunch();
  useClockSync();
  useReminderSync();
  return null;
}

function GuardedNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => dispatch(reportError('render', error))}
    >
      <ToastProvider>
        <ScreenTapGuard>
          <RootNavigator />
        </ScreenTapGuard>
      </ToastProvider>
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <PreferenceProvider>
              <BackgroundTasks />
              <SaveErrorFrame>
                <GuardedNavigator />
              </SaveErrorFrame>
            </PreferenceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
