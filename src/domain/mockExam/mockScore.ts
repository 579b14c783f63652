import { PASS_LINE_PERCENT, type ResultCounts } from './mockAttempt';

export interface MockScore extends ResultCounts {
  /** Rounded down, so that a failing score never reads as the pass line. */
  percent: number;
  isPassed: boolean;
  /** Percentage points above the pass line. Negative below it. */
  pointGap: number;
  /** Correct answers beyond the fewest that pass. Negative below the pass line. */
  questionGap: number;
}

export function getMockScore({ correctCount, questionCount }: ResultCounts): MockScore {
  const percent = Math.floor((100 * correctCount) / questionCount);
  const questionGap = correctCount - Math.ceil((PASS_LINE_PERCENT * questionCount) / 100);
  return {
    correctCount,
    questionCount,
    percent,
    isPassed: questionGap >= 0,
    pointGap: percent - PASS_LINE_PERCENT,
    questionGap,
  };
}
