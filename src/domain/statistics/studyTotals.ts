import sumBy from 'lodash/sumBy';

import type { Progress } from '../progress/progress';
import type { LocalDate } from '../time/localDate';
import { toPercent } from './accuracy';

export interface StudyTotals {
  answerCount: number;
  accuracyPercent: number;
  studyDayCount: number;
  firstDate: LocalDate;
}

/** Totals over every kind of session, mock exams included. Null before the first answer. */
export function getStudyTotals({ dailyTotals }: Pick<Progress, 'dailyTotals'>): StudyTotals | null {
  const studyDays = Object.entries(dailyTotals).filter(([, total]) => total.answerCount > 0);
  const [firstDate] = studyDays.map(([date]) => date).sort();
  if (firstDate === undefined) {
    return null;
  }
  const answerCount = sumBy(studyDays, ([, total]) => total.answerCount);
  const correctCount = sumBy(studyDays, ([, total]) => total.correctCount);
  return {
    answerCount,
    accuracyPercent: toPercent(correctCount, answerCount),
    studyDayCount: studyDays.length,
    firstDate,
  };
}
