export function MockExamScreen(): null {
  return null;
}
