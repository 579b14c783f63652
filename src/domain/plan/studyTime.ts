import { millisecondsInMinute } from 'date-fns/constants';
import sortBy from 'lodash/sortBy';

import type { Progress } from '../progress/progress';

const SAMPLE_SIZE = 50;
const MIN_SAMPLE_SIZE = 5;
const DEFAULT_ANSWER_MS = 30_000;
const MAX_ANSWER_MS = 3 * millisecondsInMinute;

/** `elapsedMs` ends when a choice is tapped, so it leaves out the explanation and the rating. */
const EXPLANATION_MS = 15_000;

/** The median ignores outliers from idle time. Mock logs hold only an average time. */
function estimateAnswerMs({ recentLogs }: Pick<Progress, 'recentLogs'>): number {
  const samples = recentLogs
    .filter(log => log.source !== 'mock')
    .slice(-SAMPLE_SIZE)
    .map(log => log.elapsedMs);
  const medianMs = sortBy(samples)[Math.floor(samples.length / 2)];
  return medianMs === undefined || samples.length < MIN_SAMPLE_SIZE
    ? DEFAULT_ANSWER_MS
    : Math.min(medianMs, MAX_ANSWER_MS);
}

/** Whole minutes for `questionCount` questions, rounded up. */
export function estimateMinutes(
  progress: Pick<Progress, 'recentLogs'>,
  questionCount: number,
): number {
  const questionMs = estimateAnswerMs(progress) + EXPLANATION_MS;
  return Math.ceil((questionCount * questionMs) / millisecondsInMinute);
}
