import type { AppLifecycle, LifecycleState } from '../../src/services';

export class FakeLifecycle implements AppLifecycle {
  private listeners = new Set<(state: LifecycleState) => void>();

  subscribe(listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(state: LifecycleState) {
    this.listeners.forEach(listener => listener(state));
  }
}
