import { fireEvent, screen } from '@testing-library/react-native';

import { renderMockHistory, renderRunningMock, submitExam } from '../../../../test/mockActions';
import { buildMockAttempt } from '../../../../test/mockBuilders';
import { advanceTime, pressButton, waitUntilIdle } from '../../../../test/renderApp';
import { getChoiceRow, getShownQuestion } from '../../../../test/studyActions';
import * as mockResultModule from '../../../domain/mockExam/mockResult';

const openAttempt = () => pressButton(/of \d+ correct/);

/** An attempt with one correct answer and a miss of `sql-01`, or of `missedOverrides`. */
function buildShortAttempt(missedOverrides = {}) {
  const item = { choiceOrder: [0, 1, 2, 3], chosenIndex: null, flagged: false };
  const items = [
    {
      ...item,
      questionId: 'probability-01',
      areaId: 'data-science',
      correct: true,
      chosenIndex: 0,
    },
    {
      ...item,
      questionId: 'sql-01',
      areaId: 'data-engineering',
      correct: false,
      ...missedOverrides,
    },
  ];
  return { ...buildMockAttempt(), items };
}

async function renderResult(attempt) {
  const services = await renderMockHistory([attempt]);
  await openAttempt();
  return services;
}

it.each([
  [0, 'Not passed yet', '80 points below the 80% pass line', '40 more correct answers to pass'],
  [39, 'Not passed yet', '2 points below the 80% pass line', '1 more correct answer to pass'],
  [40, 'Passed', 'Right on the 80% pass line', 'No answers to spare'],
  [50, 'Passed', '20 points above the 80% pass line', '10 correct answers to spare'],
])('with %i correct and the rest blank says %s', async (correctCount, verdict, ...gapTexts) => {
  await renderRunningMock({ correctCount });

  await submitExam();

  expect(screen.getByRole('heading', { name: verdict })).toBeOnTheScreen();
  gapTexts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});

it('shows the time used', async () => {
  await renderResult(buildShortAttempt());

  expect(screen.getByText('30 min 0 s used')).toBeOnTheScreen();
});

it('shows the score of each area', async () => {
  await renderResult(buildShortAttempt());

  expect(screen.getByLabelText('Data Science: 1 of 1 correct')).toBeOnTheScreen();
  expect(screen.getByLabelText('Data Engineering: 0 of 1 correct')).toBeOnTheScreen();
});

it('says that studied questions raise the score', async () => {
  await renderResult(buildShortAttempt());

  expect(screen.getByText(/run higher than on the real exam/)).toBeOnTheScreen();
});

it('opens a missed question with the chosen answer and the explanation', async () => {
  const attempt = buildMockAttempt({ correctCount: 49, wrongCount: 1 });
  await renderResult(attempt);

  await pressButton(/Q50 · Your answer:/);

  expect(getChoiceRow(attempt.items[49].chosenIndex)).toBeChecked();
  expect(screen.getByRole('heading', { name: 'Explanation' })).toBeOnTheScreen();
});

it('starts a review of the missed questions', async () => {
  await renderResult(buildShortAttempt());

  await pressButton('Review missed questions');

  expect(getShownQuestion().id).toBe('sql-01');
});

it('starts a drill of a topic to review', async () => {
  await renderResult(buildShortAttempt());

  await pressButton('Drill SQL, 1 missed');

  expect(getShownQuestion().topicId).toBe('sql');
});

it('keeps the score when a question and its area have been retired', async () => {
  await renderResult(buildShortAttempt({ questionId: 'retired-01', areaId: 'retired-area' }));

  expect(screen.getByRole('img', { name: '50% (1 of 2 correct)' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Other: 0 of 1 correct')).toBeOnTheScreen();
  expect(screen.getByText(/^1 missed question is no longer in the app/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review missed questions' })).not.toBeOnTheScreen();
});

describe('sharing', () => {
  it('shares one text summary on a double tap', async () => {
    const { sharing } = await renderResult(buildShortAttempt());

    fireEvent.press(screen.getByRole('button', { name: 'Share the result' }));
    await advanceTime(80);
    await pressButton('Share the result');

    expect(sharing.sharedTexts.map(text => text.split('\n'))).toEqual([
      [
        'Teichaku mock exam, Jan 10, 2027',
        '50% (1 of 2 correct)',
        '30 points below the 80% pass line',
        '30 min 0 s used',
        '',
        'Data Science: 1 / 1',
        'Data Engineering: 0 / 1',
        '',
        'The pass line is the app’s own estimate.',
      ],
    ]);
  });

  it('shows a message when the share sheet fails', async () => {
    const { sharing } = await renderResult(buildShortAttempt());
    jest.spyOn(sharing, 'shareText').mockRejectedValue(new Error('No activity'));

    await pressButton('Share the result');

    expect(screen.getByText(/^Could not share the result/)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a placeholder until the attempt is read', async () => {
    await renderMockHistory([buildShortAttempt()]);

    fireEvent.press(screen.getByRole('button', { name: /of 2 correct/ }));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await waitUntilIdle();
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  });

  it('recovers from a failed read on Retry', async () => {
    const { storage } = await renderMockHistory([buildShortAttempt()]);
    storage.failsReads = true;
    await openAttempt();
    expect(screen.getByText('Could not open this result')).toBeOnTheScreen();

    storage.failsReads = false;
    await pressButton('Retry');

    expect(screen.getByRole('img', { name: '50% (1 of 2 correct)' })).toBeOnTheScreen();
  });

  it('shows the error state when the result cannot be computed', async () => {
    await renderMockHistory([buildShortAttempt()]);
    const getMockResult = jest.spyOn(mockResultModule, 'getMockResult').mockImplementation(() => {
      throw new Error('Invalid attempt');
    });

    await openAttempt();
    getMockResult.mockRestore();

    expect(screen.getByText('Could not open this result')).toBeOnTheScreen();
  });

  it('shows a result that could not be saved', async () => {
    const { storage } = await renderRunningMock({ correctCount: 45 });
    storage.failsWrites = true;

    await submitExam();

    expect(screen.getByRole('img', { name: '90% (45 of 50 correct)' })).toBeOnTheScreen();
  });
});
