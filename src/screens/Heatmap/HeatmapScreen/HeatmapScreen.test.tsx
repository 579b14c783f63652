import { screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import {
  addAnswer,
  addTopicAnswers,
  buildProgress,
  buildResults,
  buildReviewCard,
} from '../../../../test/builders';
import { openTab, pressButton, readSavedData, renderApp } from '../../../../test/renderApp';
import {
  completeQuestion,
  completeQuestions,
  getShownQuestion,
} from '../../../../test/studyActions';
import { questionBank } from '../../../content';

const GREY = '#E5E7EB';
const RED = '#F8A39B';
const TWO_OF_FIVE = [true, false, true, false, false];

function buildTopicProgress(resultsByTopic) {
  return Object.entries(resultsByTopic).reduce(
    (progress, [topicId, results]) => addTopicAnswers(progress, topicId, results),
    buildProgress(),
  );
}

async function openHeatmap(progress = undefined) {
  const services = await renderApp({ progress });
  await openTab('Heatmap');
  return services;
}

function getFill(cell) {
  return cell.findAllByType(Rect)[0].props.fill;
}

describe('on a fresh install', () => {
  it('draws all 29 topics in grey', async () => {
    await openHeatmap();

    const cells = screen.getAllByRole('button', { name: /, no answers yet$/ });

    expect(cells.map(getFill)).toEqual(Array(29).fill(GREY));
  });

  it('prompts the learner to start a review', async () => {
    await openHeatmap();

    await pressButton('Start studying');

    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  });
});

describe('a cell', () => {
  it('is red at 40% after 2 correct answers of 5', async () => {
    await openHeatmap(buildTopicProgress({ sql: TWO_OF_FIVE }));

    const cell = screen.getByRole('button', { name: 'SQL, 40%, Weak' });

    expect(cell).toHaveTextContent('SQL40%');
    expect(getFill(cell)).toBe(RED);
  });

  it('takes the colour of its band', async () => {
    await openHeatmap(
      buildTopicProgress({
        sql: buildResults(0, 2),
        security: buildResults(2, 2),
        probability: buildResults(7, 3),
        governance: buildResults(17, 3),
      }),
    );

    const fills = [
      'SQL, 0%, Too few answers',
      'Security, 50%, Needs work',
      'Probability, 70%, Nearly there',
      'Governance, 85%, Strong',
    ].map(name => getFill(screen.getByRole('button', { name })));

    expect(fills).toEqual([GREY, '#FDC68A', '#FBE98C', '#A9DE8B']);
  });

  it('shows the answers of a drill on return', async () => {
    await openHeatmap(buildTopicProgress({ sql: TWO_OF_FIVE }));
    await pressButton(/^SQL,/);
    await pressButton('Drill this topic');

    await completeQuestion();
    await pressButton('End session');

    expect(screen.getByRole('button', { name: 'SQL, 50%, Needs work' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Drill this topic' })).not.toBeOnTheScreen();
  });
});

describe('the topic sheet', () => {
  it('counts all attempts and rates the last 20', async () => {
    const results = [...buildResults(0, 10), ...buildResults(15, 0)];
    await openHeatmap(buildTopicProgress({ sql: results }));

    await pressButton(/^SQL,/);

    expect(screen.getByLabelText('Attempts: 25')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy: 75%')).toBeOnTheScreen();
    expect(screen.getByText('15 of 20 correct')).toBeOnTheScreen();
  });

  it('counts the due cards of its own topic', async () => {
    const cards = ['sql-01', 'sql-02', 'security-01'].map(questionId =>
      buildReviewCard({ questionId }),
    );
    await openHeatmap(buildProgress({ cards }));

    await pressButton(/^SQL,/);

    expect(screen.getByLabelText('Due: 2')).toBeOnTheScreen();
  });

  it('says how many answers a grey topic needs', async () => {
    await openHeatmap(buildTopicProgress({ sql: [true] }));

    await pressButton(/^SQL,/);

    expect(screen.getByText('2 more answers give this topic its colour.')).toBeOnTheScreen();
  });
});

describe('Drill this topic', () => {
  it('serves that topic only', async () => {
    await openHeatmap(buildTopicProgress({ sql: TWO_OF_FIVE, security: buildResults(0, 3) }));
    await pressButton('SQL, 40%, Weak');
    await pressButton('Drill this topic');

    const questions = await completeQuestions(6);

    expect(questions.map(({ topicId }) => topicId)).toEqual(Array(6).fill('sql'));
    expect(screen.getByTestId('study-summary')).toBeOnTheScreen();
  });

  it('serves the lowest accuracy first, then the lowest stability', async () => {
    const cards = [
      buildReviewCard({ questionId: 'sql-02', stability: 30 }),
      buildReviewCard({ questionId: 'sql-04', stability: 2 }),
    ];
    const progress = ['sql-02', 'sql-04'].reduce(
      (updated, questionId) => addAnswer(updated, questionId, { correct: false }),
      addAnswer(buildProgress({ cards }), 'sql-01'),
    );
    await openHeatmap(progress);
    await pressButton(/^SQL,/);
    await pressButton('Drill this topic');

    const questions = await completeQuestions(3);

    expect(questions.map(({ id }) => id)).toEqual(['sql-04', 'sql-02', 'sql-03']);
  });

  it('logs the source drill and schedules the card', async () => {
    const services = await openHeatmap();
    await pressButton(/^SQL,/);
    await pressButton('Drill this topic');

    await completeQuestion();

    const { progress } = await readSavedData(services);
    expect(progress.recentLogs).toMatchObject([{ questionId: 'sql-01', source: 'drill' }]);
    expect(progress.cards['sql-01']).toMatchObject({ state: 'learning', reps: 1 });
  });
});

describe('Drill weak topics', () => {
  const resultsByTopic = {
    sql: [true, false, true],
    security: [false, true, false],
    probability: [false, true, true, true],
    governance: [false],
  };

  it('names the count of weak topics and the lowest one', async () => {
    await openHeatmap(buildTopicProgress(resultsByTopic));

    expect(screen.getByRole('heading', { name: '2 weak topics' })).toBeOnTheScreen();
    expect(screen.getByText('Lowest: Security, at 33%')).toBeOnTheScreen();
  });

  it('serves the red and orange topics, missed questions first', async () => {
    await openHeatmap(buildTopicProgress(resultsByTopic));
    await pressButton('Drill weak topics');

    const questions = await completeQuestions(3);

    expect(questions.map(({ id }) => id)).toEqual(['sql-02', 'security-01', 'security-03']);
    expect(getShownQuestion().id).toBe('sql-04');
    expect(screen.getByText('4 / 12')).toBeOnTheScreen();
  });

  it('is not offered without a weak topic', async () => {
    await openHeatmap(buildTopicProgress({ sql: buildResults(3, 0) }));

    expect(screen.getByText('28 topics still need more answers.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Drill weak topics' })).not.toBeOnTheScreen();
  });

  it('is replaced by a confirmation when every topic is yellow or green', async () => {
    const entries = questionBank.topics.map(({ id }) => [id, buildResults(3, 0)]);

    await openHeatmap(buildTopicProgress(Object.fromEntries(entries)));

    expect(screen.getByText('Every topic is at 70% or higher.')).toBeOnTheScreen();
  });
});
