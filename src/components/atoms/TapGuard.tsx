import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const TAP_GUARD_MS = 300;

interface TapGuardProps extends ViewProps {
  /** A change restarts the guard. */
  contentKey?: string;
}

/**
 * Ignores touches for a moment after its content appears. The second tap of a double tap would
 * otherwise land on whichever control has replaced the first one.
 */
export function TapGuard({ contentKey = '', style, ...viewProps }: TapGuardProps): ReactElement {
  const [guard, setGuard] = useState({ contentKey, isActive: true });
  if (guard.contentKey !== contentKey) {
    setGuard({ contentKey, isActive: true });
  }
  useEffect(() => {
    const timeout = setTimeout(() => setGuard({ contentKey, isActive: false }), TAP_GUARD_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);
  // Without `collapsable`, toggling `pointerEvents` would flatten and rebuild the native view.
  return (
    <View {...viewProps} collapsable={false} style={[style, guard.isActive && styles.inert]} />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
