import { addAnswer, buildProgress, NOW } from '../../../test/builders';
import { DAY_MS } from '../../../test/time';
import { questionBank } from '../../content';
import { createQuestionBank } from '../questions/questionBank';
import { getReviewQueue } from '../study/reviewQueue';
import { applyContentUpdate } from './contentUpdate';

/** Version 99 retires `sql-01` and adds `sql-99`. */
const updatedBank = createQuestionBank(
  { ...questionBank, contentVersion: 99 },
  questionBank.questions.map(question =>
    question.id === 'sql-01' ? { ...question, id: 'sql-99' } : question,
  ),
);

function updateContent(progress) {
  return applyContentUpdate(progress, updatedBank, NOW);
}

function updateChallenge(questionIds, completed) {
  const dailyChallenge = { date: '2027-01-10', questionIds, answeredIds: [], completed };
  return updateContent(buildProgress({ dailyChallenge })).dailyChallenge;
}

function updateMock(questionIds, currentIndex) {
  const runningMock = { items: questionIds.map(questionId => ({ questionId })), currentIndex };
  return updateContent(buildProgress({ runningMock })).runningMock;
}

describe('applyContentUpdate', () => {
  it('adds a new card for an added question', () => {
    expect(updateContent(buildProgress())).toMatchObject({
      contentVersion: 99,
      cards: { 'sql-99': { state: 'new' } },
    });
  });

  it('keeps the card and history of a retired question', () => {
    expect(updateContent(addAnswer(buildProgress(), 'sql-01'))).toMatchObject({
      cards: { 'sql-01': { state: 'learning' } },
      recentLogs: [{ questionId: 'sql-01' }],
      topicResults: { sql: { attemptCount: 1 } },
    });
  });

  it('hides a retired question from the review queue', () => {
    const progress = updateContent(addAnswer(addAnswer(buildProgress(), 'sql-01'), 'sql-02'));
    expect(getReviewQueue(progress, updatedBank, 0, NOW + DAY_MS).dueIds).toEqual(['sql-02']);
  });

  it('drops an unfinished challenge that holds a retired question', () => {
    expect(updateChallenge(['sql-01', 'sql-02'], false)).toBeNull();
  });

  it('keeps a finished challenge that holds a retired question', () => {
    expect(updateChallenge(['sql-01', 'sql-02'], true).completed).toBe(true);
  });

  it('keeps an unfinished challenge whose questions all remain', () => {
    expect(updateChallenge(['sql-02'], false).questionIds).toEqual(['sql-02']);
  });

  it('removes a retired question from the running mock exam', () => {
    expect(updateMock(['sql-02', 'sql-01'], 1)).toEqual({
      items: [{ questionId: 'sql-02' }],
      currentIndex: 0,
    });
  });

  it('drops a running mock exam whose questions are all retired', () => {
    expect(updateMock(['sql-01'], 0)).toBeNull();
  });
});
