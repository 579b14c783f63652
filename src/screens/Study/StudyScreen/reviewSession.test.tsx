import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addAnswer, buildProgress, buildReviewCard, NOW } from '../../../../test/builders';
import { pressButton, pressElement, readSavedData, renderApp } from '../../../../test/renderApp';
import {
  chooseCorrectAnswer,
  chooseWrongAnswer,
  completeQuestion,
  completeQuestions,
  getShownQuestion,
} from '../../../../test/studyActions';
import { DAY_MS, MINUTE_MS, parseLocalTime } from '../../../../test/time';
import { questionBank } from '../../../content';

async function startReview(options = {}) {
  const services = await renderApp(options);
  await pressButton('Start review');
  return services;
}

/** A review that consists of the given due questions, in that order. */
function startReviewOf(questionIds, options = {}) {
  const cards = questionIds.map((questionId, index) =>
    buildReviewCard({ questionId, due: NOW - DAY_MS + index }),
  );
  return startReview({
    progress: buildProgress({ cards }),
    settings: { newPerDay: 0 },
    ...options,
  });
}

async function readLastAnswer(services) {
  const { progress } = await readSavedData(services);
  const log = progress.recentLogs.at(-1);
  return { log, card: progress.cards[log.questionId], logCount: progress.recentLogs.length };
}

describe('a wrong answer', () => {
  it('shows the explanation and the notes of all four choices', async () => {
    await startReviewOf(['security-03']);

    await chooseWrongAnswer();

    const { choiceNotes, explanation } = questionBank.getQuestion('security-03');
    choiceNotes.forEach(note => expect(screen.getByText(note.en)).toBeOnTheScreen());
    expect(screen.getByText(explanation.en.split('\n')[0])).toBeOnTheScreen();
  });

  it('to a new card is rated Again, counts a lapse and falls due ten minutes later', async () => {
    const services = await startReview();

    await chooseWrongAnswer();

    const { log, card } = await readLastAnswer(services);
    expect(log).toMatchObject({ rating: 'again', correct: false, source: 'review' });
    expect(card).toMatchObject({ lapses: 1, due: log.answeredAt + 10 * MINUTE_MS });
  });

  it('announces the verdict and the correct letter to screen readers', async () => {
    await startReviewOf(['security-03'], { random: () => 0 });

    await chooseWrongAnswer();

    const letter = 'ABCD'[questionBank.getQuestion('security-03').correctIndex];
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Incorrect\nThe answer is ${letter}`,
    );
  });
});

describe('a correct answer to a new card', () => {
  it('previews the interval on each rating button', async () => {
    await startReview();

    await chooseCorrectAnswer();

    expect(screen.getByRole('button', { name: 'Hard, next review in 1 day' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Good, next review in 3 days' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Easy, next review in 16 days' })).toBeOnTheScreen();
  });

  it('rated Easy is logged and falls due later than the preview of Good', async () => {
    const services = await startReview();

    await chooseCorrectAnswer();
    await pressButton(/^Easy/);

    expect(await readLastAnswer(services)).toMatchObject({
      logCount: 1,
      log: { rating: 'easy', correct: true },
      card: { due: parseLocalTime('2027-01-26 00:00') },
    });
  });

  it('is kept as Hard when the learner leaves before rating it', async () => {
    const services = await startReview();

    await chooseCorrectAnswer();
    await pressButton('End session');

    expect((await readLastAnswer(services)).log.rating).toBe('hard');
  });
});

it('logs "I don\'t know" as a wrong answer without a choice', async () => {
  const services = await startReview();

  await pressButton("I don't know");

  expect((await readLastAnswer(services)).log).toMatchObject({
    chosenIndex: null,
    rating: 'again',
  });
});

it('serves the most overdue card first and new cards last', async () => {
  const cards = [
    buildReviewCard({ questionId: 'sql-01', due: NOW - DAY_MS }),
    buildReviewCard({ questionId: 'sql-02', due: NOW - 3 * DAY_MS }),
  ];
  await startReview({ progress: buildProgress({ cards }) });

  const questions = await completeQuestions(2);

  expect(questions.map(({ id }) => id)).toEqual(['sql-02', 'sql-01']);
  expect(screen.getByText('New question')).toBeOnTheScreen();
});

it('shows the topic only after the answer', async () => {
  await startReviewOf(['security-03']);
  expect(screen.queryByText('Security')).not.toBeOnTheScreen();

  await chooseCorrectAnswer();

  expect(screen.getByText('Security')).toBeOnTheScreen();
});

it('logs the stored index of a shuffled choice and keeps its note with it', async () => {
  const question = questionBank.questions.find(
    ({ correctIndex, keepChoiceOrder }) => correctIndex === 2 && !keepChoiceOrder,
  );
  const sortKeys = [0.4, 0.6, 0.1, 0.8];
  const services = await startReviewOf([question.id], { random: () => sortKeys.shift() });

  await pressElement(screen.getAllByRole('radio')[0]);

  expect((await readLastAnswer(services)).log).toMatchObject({ chosenIndex: 2, correct: true });
  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(question.choiceNotes[2].en, {
    exact: false,
  });
});

it('repeats a missed card after the others', async () => {
  await startReviewOf(['sql-01', 'security-03']);

  await completeQuestion({ correct: false });
  await completeQuestion();

  expect(getShownQuestion().id).toBe('sql-01');
  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
});

it('replaces the rating after undo, from the card as it was before the answer', async () => {
  const services = await startReviewOf(['sql-01', 'security-03']);
  await completeQuestion();

  await pressButton('Back to the previous answer');
  await pressButton(/^Easy/);

  const { card, log, logCount } = await readLastAnswer(services);
  expect([logCount, log.rating, card.reps]).toEqual([1, 'easy', 2]);
  expect(card.stability).toBeCloseTo(78.6287, 4);
});

it('offers Next in place of the ratings for a card already answered correctly today', async () => {
  const answered = addAnswer(buildProgress(), 'sql-01');
  const dailyChallenge = {
    date: '2027-01-10',
    questionIds: ['sql-01'],
    answeredIds: [],
    completed: false,
  };
  await renderApp({ progress: { ...answered, dailyChallenge } });
  await pressButton('Start the daily challenge');

  await chooseCorrectAnswer();

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Good/ })).not.toBeOnTheScreen();
});

it('keeps a bookmark that is added between the answer and its rating', async () => {
  const services = await startReview();
  await chooseCorrectAnswer();

  await pressButton('Add bookmark');
  await pressButton(/^Good/);

  expect((await readLastAnswer(services)).card.bookmarked).toBe(true);
});

describe('the summary', () => {
  async function finishWithOneMiss() {
    await startReviewOf(['security-03']);
    await completeQuestion({ correct: false });
    await completeQuestion();
  }

  it('counts every answer', async () => {
    await finishWithOneMiss();

    expect(screen.getByLabelText('Answered: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy: 50%')).toBeOnTheScreen();
  });

  it('opens the explanation of a missed question with the learner’s answer', async () => {
    await finishWithOneMiss();

    await pressButton(/^Security: /);

    expect(screen.getByText('Your answer')).toBeOnTheScreen();
  });
});

describe('with no due card and a new limit of 0', () => {
  it('shows "All caught up"', async () => {
    await startReview({ settings: { newPerDay: 0 } });

    expect(screen.getByRole('heading', { name: 'All caught up' })).toBeOnTheScreen();
  });

  it('offers a topic drill', async () => {
    const services = await startReview({ settings: { newPerDay: 0 } });

    await pressButton(/^Drill /);
    await chooseCorrectAnswer();

    expect((await readLastAnswer(services)).log.source).toBe('drill');
  });
});
