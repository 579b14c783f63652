export function MockResultScreen(): null {
  return null;
}
