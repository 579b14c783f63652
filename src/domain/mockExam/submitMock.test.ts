import sumBy from 'lodash/sumBy';

import { buildProgress, NOW } from '../../../test/builders';
import { buildRunningMock } from '../../../test/mockBuilders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../test/time';
import { questionBank } from '../../content';
import { createMockSubmission, recordMockSubmission } from './submitMock';

const runningMock = buildRunningMock({ correctCount: 3, wrongCount: 1 });

function createSubmission(now = NOW + 20 * MINUTE_MS) {
  return createMockSubmission(runningMock, questionBank, now, () => 'log-id');
}

describe('createMockSubmission', () => {
  it('logs only the answered questions, with the rating none', () => {
    expect(createSubmission().logs).toMatchObject(
      [true, true, true, false].map(correct => ({ correct, source: 'mock', rating: 'none' })),
    );
  });

  it('dates an expired exam at its deadline', () => {
    expect(createSubmission(NOW + DAY_MS).attempt).toMatchObject({
      submittedAt: NOW + HOUR_MS,
      usedSec: 3600,
    });
  });

  it('keeps usedSec under the limit for a submit in the last second', () => {
    expect(createSubmission(NOW + HOUR_MS - 1).attempt.usedSec).toBe(3599);
  });
});

describe('recordMockSubmission', () => {
  const progress = buildProgress({ runningMock });
  const recorded = recordMockSubmission(progress, questionBank, createSubmission());

  it('scores blanks as wrong', () => {
    expect(recorded.mockSummaries).toMatchObject([{ correctCount: 3, questionCount: 50 }]);
  });

  it('counts the answers in the topic results', () => {
    expect(sumBy(Object.values(recorded.topicResults), 'attemptCount')).toBe(4);
  });

  it('reschedules no card', () => {
    expect(recorded.cards).toEqual(progress.cards);
  });
});
