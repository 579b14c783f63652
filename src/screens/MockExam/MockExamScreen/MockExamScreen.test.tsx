import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { NOW } from '../../../../test/builders';
import { continueLater, renderRunningMock } from '../../../../test/mockActions';
import {
  advanceTime,
  pressButton,
  pressElement,
  readSavedData,
  waitUntilIdle,
} from '../../../../test/renderApp';
import { getShownQuestion } from '../../../../test/studyActions';
import { HOUR_MS } from '../../../../test/time';
import { questionBank } from '../../../content';
import { lightColors } from '../../../theme/colors';

const pressChoice = (letter: string) =>
  pressElement(screen.getByRole('radio', { name: new RegExp(`^${letter}\\.`) }));
const getQuestionHeading = (number: number) =>
  screen.getByRole('heading', { name: `Question ${number} of 50` });

afterEach(() => jest.restoreAllMocks());

describe('answering', () => {
  it('shows neither the explanation nor the topic', async () => {
    await renderRunningMock();

    await pressChoice('A');

    const topicName = questionBank.getTopic(getShownQuestion().topicId).name.en;
    expect(screen.queryByText('Explanation')).not.toBeOnTheScreen();
    expect(screen.queryByText(topicName)).not.toBeOnTheScreen();
  });

  it('keeps a changed answer after Next and Previous', async () => {
    await renderRunningMock();

    await pressChoice('A');
    await pressChoice('D');
    await pressButton('Next');
    await pressButton('Previous question');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^D\./);
  });

  it('clears an answer', async () => {
    await renderRunningMock({ correctCount: 1 });

    await pressButton('Clear answer');

    expect(screen.getByLabelText('0 of 50 answered')).toBeOnTheScreen();
  });
});

describe('moving between questions', () => {
  it('advances one question on a double tap of Next', async () => {
    await renderRunningMock();

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    await advanceTime(80);
    await pressButton('Next');

    expect(getQuestionHeading(2)).toBeOnTheScreen();
  });

  it('marks answered, flagged and current questions in the navigator', async () => {
    await renderRunningMock({ correctCount: 1, currentIndex: 1 });
    await pressButton('Flag this question');

    await pressButton('All questions');

    expect(screen.getByLabelText('Question 1, Answered')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question 2, Blank, Flagged, Current')).toBeOnTheScreen();
  });

  it('jumps to the last question, where Submit replaces Next', async () => {
    await renderRunningMock();

    await pressButton('All questions');
    await pressButton('Question 50, Blank');

    expect(getQuestionHeading(50)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next' })).not.toBeOnTheScreen();
  });
});

it.each([
  ['amber', '10:00', 601_000, lightColors.navyTrack, lightColors.warningFill],
  ['red', '01:00', 61_000, lightColors.warningFill, lightColors.danger],
])(
  'turns the countdown %s at %s',
  async (_name, text, remainingMs, initialColor, expectedColor) => {
    await renderRunningMock({ startedAt: NOW - HOUR_MS + remainingMs });
    expect(screen.getByRole('timer')).toHaveStyle({ backgroundColor: initialColor });

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent(text);
    expect(screen.getByRole('timer')).toHaveStyle({ backgroundColor: expectedColor });
  },
);

describe('submitting', () => {
  it('confirms with the blank and flagged counts', async () => {
    await renderRunningMock({ correctCount: 47 });
    await pressButton('Flag this question');

    await pressButton('Submit the exam');

    expect(screen.getByLabelText('Blank: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Flagged: 1')).toBeOnTheScreen();
  });

  it('records one attempt and one log per answer on a double tap', async () => {
    const services = await renderRunningMock({ correctCount: 3 });
    await pressButton('Submit the exam');
    const confirmButton = screen.getByRole('button', { name: 'Submit and see result' });

    await act(async () => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await waitUntilIdle();

    const { progress } = await readSavedData(services);
    expect([progress.mockSummaries.length, progress.recentLogs.length]).toEqual([1, 3]);
  });
});

describe('leaving', () => {
  it('asks on Android back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderRunningMock();

    await act(async () => addListener.mock.calls.some(([, listener]) => listener()));

    expect(screen.getByRole('heading', { name: 'Leave the exam?' })).toBeOnTheScreen();
  });

  it('stays after Back to the exam', async () => {
    await renderRunningMock();

    await pressButton('Leave the exam');
    await pressButton('Back to the exam');

    expect(getQuestionHeading(1)).toBeOnTheScreen();
  });

  it('shows the running exam on Home after Continue later', async () => {
    await renderRunningMock({ correctCount: 4, currentIndex: 4 });

    await continueLater();
    await advanceTime(10_000);

    expect(screen.getByText('4 of 50 answered')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('59:50');
    await pressButton('Continue the mock exam');
    expect(getQuestionHeading(5)).toBeOnTheScreen();
  });

  it('keeps no score and no log after Discard', async () => {
    const services = await renderRunningMock({ correctCount: 4 });

    await pressButton('Leave the exam');
    await pressButton('Discard');

    const { progress } = await readSavedData(services);
    expect(progress).toMatchObject({ runningMock: null, mockSummaries: [], recentLogs: [] });
    expect(screen.getByRole('button', { name: /Take your first mock exam/ })).toBeOnTheScreen();
  });
});
