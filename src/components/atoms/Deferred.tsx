import { type ReactNode, useDeferredValue } from 'react';

/**
 * Mounts `children` in an interruptible render right after the current one. It is for content that
 * starts out of view, transparent or behind the splash screen, so that the rest is drawn sooner.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
