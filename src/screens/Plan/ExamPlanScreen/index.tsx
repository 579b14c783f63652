export function ExamPlanScreen(): null {
  return null;
}
