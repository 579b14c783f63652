import noop from 'lodash/noop';
import { createContext, type ReactElement, type ReactNode, useContext, useReducer } from 'react';
import { StyleSheet } from 'react-native';

import { TapGuard } from '../atoms/TapGuard';

const RestartContext = createContext<() => void>(noop);

/** Returns a function to call when a screen or a modal closes and exposes other controls. */
export function useRestartTapGuard(): () => void {
  return useContext(RestartContext);
}

/** The `TapGuard` around all screens. */
export function ScreenTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [restartCount, restartGuard] = useReducer((count: number) => count + 1, 0);
  return (
    <RestartContext value={restartGuard}>
      <TapGuard contentKey={String(restartCount)} style={styles.guard}>
        {children}
      </TapGuard>
    </RestartContext>
  );
}

const styles = StyleSheet.create({
  guard: { flex: 1 },
});
