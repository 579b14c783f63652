import sumBy from 'lodash/sumBy';

import type { Progress } from '../progress/progress';
import type { Topic } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';

export const ACCURACY_BANDS = ['grey', 'red', 'orange', 'yellow', 'green'] as const;

export type AccuracyBand = (typeof ACCURACY_BANDS)[number];

export const MIN_BANDED_ATTEMPTS = 3;

/** The lowest rounded percentage of each band above red. */
export const BAND_THRESHOLDS = { orange: 50, yellow: 70, green: 85 } as const;

export interface TopicAccuracy {
  topic: Topic;
  /** All attempts, including those older than the accuracy window. */
  attemptCount: number;
  /** Rounded accuracy over the latest attempts. Null without attempts. */
  percent: number | null;
  band: AccuracyBand;
}

export function toPercent(part: number, whole: number): number {
  return Math.round((100 * part) / whole);
}

export function countCorrect(results: boolean[]): number {
  return sumBy(results, Number);
}

export function getPercentBand(percent: number): Exclude<AccuracyBand, 'grey'> {
  if (percent >= BAND_THRESHOLDS.green) {
    return 'green';
  }
  if (percent >= BAND_THRESHOLDS.yellow) {
    return 'yellow';
  }
  return percent >= BAND_THRESHOLDS.orange ? 'orange' : 'red';
}

export function getTopicAccuracy(
  { topicResults }: Pick<Progress, 'topicResults'>,
  topic: Topic,
): TopicAccuracy {
  const history = topicResults[topic.id];
  if (history === undefined) {
    return { topic, attemptCount: 0, percent: null, band: 'grey' };
  }
  const { attemptCount, recentResults } = history;
  const percent = toPercent(countCorrect(recentResults), recentResults.length);
  const band = attemptCount < MIN_BANDED_ATTEMPTS ? 'grey' : getPercentBand(percent);
  return { topic, attemptCount, percent, band };
}

export function isWeakBand(band: AccuracyBand): boolean {
  return band === 'red' || band === 'orange';
}

/** In catalog order. */
export function getWeakTopics(
  progress: Pick<Progress, 'topicResults'>,
  bank: QuestionBank,
): Topic[] {
  return bank.topics.filter(topic => isWeakBand(getTopicAccuracy(progress, topic).band));
}
