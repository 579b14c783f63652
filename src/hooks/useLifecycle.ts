import { useEffect, useEffectEvent } from 'react';

import type { LifecycleState } from '../services';
import { useServices } from './useServices';

/**
 * Calls `listener` when the app enters `state`. Android also reports a permission dialog and the
 * share sheet as background, so `listener` must be idempotent.
 */
export function useLifecycle(state: LifecycleState, listener: () => void): void {
  const { lifecycle } = useServices();
  const handleChange = useEffectEvent((nextState: LifecycleState) => {
    if (nextState === state) {
      listener();
    }
  });
  useEffect(() => lifecycle.subscribe(nextState => handleChange(nextState)), [lifecycle]);
}
