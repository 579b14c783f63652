import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { NOW } from '../../../../test/builders';
import {
  openMockHistory,
  renderMockHistory,
  renderRunningMock,
  submitExam,
} from '../../../../test/mockActions';
import { buildMockAttempt } from '../../../../test/mockBuilders';
import { pressButton, readSavedData } from '../../../../test/renderApp';
import { DAY_MS } from '../../../../test/time';

/** One attempt a day, the last one yesterday. */
function buildAttempts(correctCounts: number[]) {
  return correctCounts.map((correctCount, index) =>
    buildMockAttempt({
      id: `mock-${index}`,
      correctCount,
      submittedAt: NOW - (correctCounts.length - index) * DAY_MS,
    }),
  );
}

function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: /of 50 correct/ })
    .map(row => row.props.accessibilityLabel);
}

it('prompts for the first mock exam when it is empty', async () => {
  await renderMockHistory([]);

  await pressButton('Take your first mock exam');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('lists attempts newest first with date and score', async () => {
  await renderMockHistory(buildAttempts([31, 42]));

  expect(getRowLabels()).toEqual([
    'Jan 9, 2027, 09:00, 84% (42 of 50 correct), Passed',
    'Jan 8, 2027, 09:00, 62% (31 of 50 correct), Not passed yet',
  ]);
});

it('plots the scores oldest first against the pass line', async () => {
  await renderMockHistory(buildAttempts([31, 42, 38]));

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Recent scores, oldest first: 62%, 84%, 76%. Pass line 80%.',
  );
});

it('leaves older scores out of the trend', async () => {
  await renderMockHistory(buildAttempts(range(33, 42)));

  expect(screen.getByRole('img')).toHaveAccessibleName(/78%, 80%, 82%\./);
  expect(screen.getByRole('img')).not.toHaveAccessibleName(/68%/);
});

it('renders only the first rows of 200 attempts', async () => {
  await renderMockHistory(buildAttempts(Array(200).fill(40)));

  expect(getRowLabels()).toHaveLength(5);
});

it('keeps an attempt when its deletion is cancelled', async () => {
  await renderMockHistory(buildAttempts([31]));

  await pressButton('Delete the attempt of Jan 9, 2027, 09:00');
  await pressButton('Cancel');

  expect(getRowLabels()).toHaveLength(1);
});

it('deletes only the confirmed attempt', async () => {
  await renderMockHistory(buildAttempts([31, 42]));

  await pressButton('Delete the attempt of Jan 9, 2027, 09:00');
  await pressButton('Delete');

  expect(getRowLabels()).toEqual(['Jan 8, 2027, 09:00, 62% (31 of 50 correct), Not passed yet']);
});

it('keeps the answers of a deleted attempt in the heatmap', async () => {
  const services = await renderRunningMock({ correctCount: 1 });
  await submitExam();
  await pressButton('Back');
  await openMockHistory();

  await pressButton(/^Delete the attempt/);
  await pressButton('Delete');

  const { progress } = await readSavedData(services);
  expect(progress.mockSummaries).toEqual([]);
  expect(Object.values(progress.topicResults)).toEqual([
    { attemptCount: 1, recentResults: [true] },
  ]);
});
