import { buildMockAttempt } from '../../../test/mockBuilders';
import { questionBank } from '../../content';
import { getMockResult } from './mockResult';

function getResult(rows: [questionId: string, areaId: string, correct: boolean][]) {
  const items = rows.map(([questionId, areaId, correct]) => ({ questionId, areaId, correct }));
  return getMockResult({ ...buildMockAttempt(), items }, questionBank);
}

function listAreaScores({ areaScores }) {
  return areaScores.map(({ area, score }) => [area?.id ?? null, score.percent]);
}

describe('with current questions', () => {
  const result = getResult([
    ['sql-01', 'data-engineering', false],
    ['sql-02', 'data-engineering', false],
    ['sql-03', 'data-engineering', true],
    ['probability-01', 'data-science', false],
    ['logical-thinking-01', 'foundation', true],
  ]);

  it('scores the areas of the exam in catalog order', () => {
    expect(listAreaScores(result)).toEqual([
      ['foundation', 100],
      ['data-science', 0],
      ['data-engineering', 33],
    ]);
  });

  it('puts the topic with the most misses first', () => {
    expect(result.reviewTopics).toMatchObject([
      { topic: { id: 'sql' }, missedCount: 2 },
      { topic: { id: 'probability' }, missedCount: 1 },
    ]);
  });

  it('numbers missed questions as in the exam', () => {
    expect(result.missedItems.map(item => item.questionNumber)).toEqual([1, 2, 4]);
  });
});

it('ranks a topic with a wrong answer above one with more blanks', () => {
  const items = [
    { questionId: 'sql-01', chosenIndex: null },
    { questionId: 'sql-02', chosenIndex: null },
    { questionId: 'security-01', chosenIndex: 0 },
  ].map(item => ({ ...item, areaId: 'data-engineering', correct: false }));

  const { reviewTopics } = getMockResult({ ...buildMockAttempt(), items }, questionBank);

  expect(reviewTopics.map(({ topic }) => topic.id)).toEqual(['security', 'sql']);
});

describe('after a content update', () => {
  const result = getResult([
    ['retired-01', 'retired-area', true],
    ['retired-02', 'other-retired-area', false],
    ['sql-01', 'data-engineering', false],
    ['sql-02', 'data-engineering', true],
  ]);

  it('keeps the score', () => {
    expect(result.score).toMatchObject({ correctCount: 2, questionCount: 4 });
  });

  it('groups unknown areas into one', () => {
    expect(listAreaScores(result)).toEqual([
      ['data-engineering', 50],
      [null, 50],
    ]);
  });

  it('counts a retired missed question without listing it', () => {
    expect(result).toMatchObject({
      missedItems: [{ questionId: 'sql-01' }],
      retiredMissedCount: 1,
    });
  });
});

describe('with every question blank', () => {
  const result = getMockResult(buildMockAttempt(), questionBank);

  it('lists all 50 questions as missed', () => {
    expect(result.missedItems).toHaveLength(50);
  });

  it('lists only six topics to review', () => {
    expect(result.reviewTopics).toHaveLength(6);
  });
});
