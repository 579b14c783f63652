import type { AppLifecycle, LifecycleState } from '../../src/services';

type Listener = (state: LifecycleState) => void;

export class FakeLifecycle implements AppLifecycle {
  private listeners = new Set<Listener>();

  subscribe(listener: Listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(state: LifecycleState) {
    this.listeners.forEach(listener => listener(state));
  }
}
