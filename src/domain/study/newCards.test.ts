import countBy from 'lodash/countBy';

import { buildProgress } from '../../../test/builders';
import { questionBank } from '../../content';
import { getUnseenIds } from './newCards';

describe('getUnseenIds', () => {
  const questions = getUnseenIds(buildProgress(), questionBank).map(questionBank.getQuestion);
  const firstQuestions = questions.slice(0, 10);

  it('lists every question of a fresh install once', () => {
    expect(new Set(questions)).toEqual(new Set(questionBank.questions));
    expect(questions).toHaveLength(questionBank.questions.length);
  });

  it('puts easier questions first', () => {
    const difficulties = questions.map(question => question.difficulty);
    expect(difficulties).toEqual([...difficulties].sort());
  });

  it('spreads the first ten over all four areas', () => {
    expect(Object.keys(countBy(firstQuestions, 'areaId'))).toHaveLength(4);
  });

  it('spreads the first ten over at least eight topics', () => {
    expect(Object.keys(countBy(firstQuestions, 'topicId')).length).toBeGreaterThanOrEqual(8);
  });
});
