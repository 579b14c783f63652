export function MockExamWatcher(): null {
  return null;
}
