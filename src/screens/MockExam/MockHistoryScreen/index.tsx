export function MockHistoryScreen(): null {
  return null;
}
