import type { TFunction } from 'i18next';

import { PASS_LINE_PERCENT } from '../../../domain/mockExam/mockAttempt';
import type { MockScore } from '../../../domain/mockExam/mockScore';

export function formatPointGap({ pointGap }: MockScore, t: TFunction): string {
  const values = { count: Math.abs(pointGap), passLine: PASS_LINE_PERCENT };
  if (pointGap === 0) {
    return t('mock.result.onPassLine', values);
  }
  return t(pointGap > 0 ? 'mock.result.pointsAbove' : 'mock.result.pointsBelow', values);
}

export function formatQuestionGap({ questionGap }: MockScore, t: TFunction): string {
  if (questionGap === 0) {
    return t('mock.result.noAnswersSpare');
  }
  return t(questionGap > 0 ? 'mock.result.answersSpare' : 'mock.result.answersNeeded', {
    count: Math.abs(questionGap),
  });
}

export function formatFraction({ correctCount, questionCount }: MockScore): string {
  return `${correctCount} / ${questionCount}`;
}
