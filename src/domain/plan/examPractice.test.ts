import {
  addAnswer,
  buildProgress,
  buildReviewCard,
  buildSettings,
  NOW,
} from '../../../test/builders';
import { questionBank } from '../../content';
import { getExamPracticeIds } from './examPractice';

const QUESTION_IDS = questionBank.questions.map(({ id }) => id);

function getPracticeIds(progress, overrides = {}) {
  const settings = buildSettings({ examDate: '2027-02-09', ...overrides });
  return getExamPracticeIds(progress, questionBank, settings, NOW);
}

function buildSeenProgress(questionIds, cardOverrides = {}) {
  return buildProgress({
    cards: questionIds.map(questionId => buildReviewCard({ questionId, ...cardOverrides })),
  });
}

function answerQuestions(progress, questionIds) {
  return questionIds.reduce((updated, id) => addAnswer(updated, id), progress);
}

describe('getExamPracticeIds', () => {
  it.each([null, '2027-01-09'])('is empty for the exam date %s', examDate => {
    expect(getPracticeIds(buildProgress(), { examDate })).toEqual([]);
  });

  it('serves as many distinct questions as the daily goal', () => {
    expect(new Set(getPracticeIds(buildProgress(), { dailyGoal: 30 })).size).toBe(30);
  });

  it('introduces questions from every area', () => {
    const areaIds = getPracticeIds(buildProgress()).map(id => questionBank.getQuestion(id).areaId);
    expect(new Set(areaIds).size).toBe(4);
  });

  it("subtracts today's answers from the goal", () => {
    expect(getPracticeIds(answerQuestions(buildProgress(), QUESTION_IDS.slice(0, 5)))).toHaveLength(
      15,
    );
  });

  it('serves a full session of other questions once the goal is met', () => {
    const answeredIds = getPracticeIds(buildProgress());
    const extraIds = getPracticeIds(answerQuestions(buildProgress(), answeredIds));
    expect(new Set([...answeredIds, ...extraIds]).size).toBe(40);
  });

  it('serves a full session even when every question was answered correctly today', () => {
    expect(getPracticeIds(answerQuestions(buildProgress(), QUESTION_IDS))).toHaveLength(20);
  });

  it('repeats a question missed today, but none that was answered correctly today', () => {
    const answered = buildSeenProgress(QUESTION_IDS, { lastReview: NOW });
    const progress = addAnswer(answered, 'sql-01', { correct: false });
    expect(getPracticeIds(progress, { dailyGoal: 200 })).toEqual(['sql-01']);
  });

  it('starts with the question that gains most', () => {
    const progress = buildSeenProgress(QUESTION_IDS, { stability: 100 });
    progress.cards['sql-03'] = buildReviewCard({ questionId: 'sql-03', stability: 2 });
    expect(getPracticeIds(progress)[0]).toBe('sql-03');
  });

  it('starts with the unseen questions that the later days cannot hold', () => {
    const progress = buildSeenProgress(QUESTION_IDS.slice(30), { stability: 0.5 });
    const ids = getPracticeIds(progress, { newPerDay: 1 });
    expect(progress.cards[ids[0]].state).toBe('new');
  });

  it('keeps to a new limit that the pace warning reports as too low', () => {
    const progress = buildSeenProgress(QUESTION_IDS.slice(0, 30));
    const ids = getPracticeIds(progress, { examDate: '2027-01-15' });
    expect(ids).toHaveLength(20);
    expect(ids.filter(id => progress.cards[id].state === 'new')).toHaveLength(10);
  });
});
