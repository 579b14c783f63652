import { countDaysBetween, type LocalDate, toLocalDate } from '../time/localDate';

export type ExamDateState = 'none' | 'upcoming' | 'today' | 'past';

export interface ExamCountdown {
  examDateState: ExamDateState;
  /** Local calendar days, 0 on the exam date. Null when the state is `none` or `past`. */
  daysUntilExam: number | null;
}

export function getExamCountdown(examDate: LocalDate | null, now: number): ExamCountdown {
  if (examDate === null) {
    return { examDateState: 'none', daysUntilExam: null };
  }
  const daysUntilExam = countDaysBetween(toLocalDate(now), examDate);
  if (daysUntilExam < 0) {
    return { examDateState: 'past', daysUntilExam: null };
  }
  return { examDateState: daysUntilExam === 0 ? 'today' : 'upcoming', daysUntilExam };
}
