import { addAnswer, addTopicAnswers, buildProgress, buildResults } from '../../../test/builders';
import { questionBank } from '../../content';
import { getTopicDrillIds, getWeakDrillIds } from './drillQueue';

function addResults(progress, questionId, results) {
  return results.reduce(
    (updated, correct) => addAnswer(updated, questionId, { correct }),
    progress,
  );
}

describe('getTopicDrillIds', () => {
  it('orders the topic by recent accuracy, with an unseen question at 50%', () => {
    let progress = addResults(buildProgress(), 'sql-01', buildResults(3, 2));
    progress = addResults(progress, 'sql-05', buildResults(2, 3));
    progress = addResults(progress, 'sql-06', buildResults(0, 1));
    expect(getTopicDrillIds(progress, questionBank, 'sql')).toEqual([
      'sql-06',
      'sql-05',
      'sql-02',
      'sql-03',
      'sql-04',
      'sql-01',
    ]);
  });

  it('scores only the last five attempts of a question', () => {
    const progress = addResults(buildProgress(), 'sql-06', buildResults(10, 3));
    expect(getTopicDrillIds(progress, questionBank, 'sql')[0]).toBe('sql-06');
  });

  it('breaks a tie by the lower stability', () => {
    const easy = addAnswer(buildProgress(), 'sql-01', { rating: 'easy' });
    const progress = addAnswer(easy, 'sql-02', { rating: 'good' });
    expect(getTopicDrillIds(progress, questionBank, 'sql').slice(-2)).toEqual(['sql-02', 'sql-01']);
  });
});

describe('getWeakDrillIds', () => {
  it('is empty without a weak topic', () => {
    const progress = addTopicAnswers(buildProgress(), 'sql', buildResults(3, 1));
    expect(getWeakDrillIds(progress, questionBank)).toEqual([]);
  });

  it('serves the 20 weakest questions of the weak topics', () => {
    const progress = ['probability', 'sql', 'security', 'programming', 'governance'].reduce(
      (updated, topicId) => addTopicAnswers(updated, topicId, buildResults(1, 4)),
      buildProgress(),
    );
    const questionNumbers = getWeakDrillIds(progress, questionBank).map(id => id.slice(-2));
    expect(questionNumbers).toHaveLength(20);
    expect(new Set(questionNumbers)).toEqual(new Set(['02', '03', '04', '05']));
  });
});
