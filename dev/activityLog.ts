const MAX_ENTRY_COUNT = 8;

const listeners = new Set<() => void>();
let entries: string[] = [];

/** Records what a stand-in was asked to do. The preview controls list the newest entries. */
export function logActivity(entry: string): void {
  entries = [entry, ...entries].slice(0, MAX_ENTRY_COUNT);
  listeners.forEach(listener => listener());
}

export function getActivity(): string[] {
  return entries;
}

export function subscribeToActivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
