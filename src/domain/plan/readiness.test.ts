import { buildProgress, buildReviewCard, NOW } from '../../../test/builders';
import { DAY_MS } from '../../../test/time';
import { questionBank } from '../../content';
import { getReadiness } from './readiness';

function getReadinessAfter(questions, cardOverrides = {}) {
  const cards = questions.map(({ id }) => buildReviewCard({ questionId: id, ...cardOverrides }));
  return getReadiness(buildProgress({ cards }), questionBank, NOW);
}

describe('getReadiness', () => {
  it('counts an unseen question as a guess of 25%', () => {
    const readiness = getReadinessAfter([]);
    expect(readiness).toMatchObject({ percent: 25, seenCount: 0 });
    expect(readiness.areas.map(({ percent }) => percent)).toEqual([25, 25, 25, 25]);
  });

  it('counts a seen question as R + (1 - R) / 4', () => {
    // S = 1 and t = 10 give R = 0.5467.
    expect(getReadinessAfter(questionBank.questions, { stability: 1 }).percent).toBe(66);
  });

  it('counts a question whose last answer was wrong as a guess', () => {
    const missedCard = { state: 'relearning', lastReview: NOW };
    expect(getReadinessAfter(questionBank.questions, missedCard).percent).toBe(25);
  });

  it('weights an area by its mock weight, not by its question count', () => {
    // 25% + 75% of the weight 0.12. The area's share of the bank would give 35%.
    const readiness = getReadinessAfter(questionBank.getAreaQuestions('foundation'), {
      lastReview: NOW,
    });
    expect(readiness.percent).toBe(34);
    expect(readiness.areas.map(({ area, percent }) => [area.id, percent])).toEqual([
      ['foundation', 100],
      ['data-science', 25],
      ['data-engineering', 25],
      ['value-creation', 25],
    ]);
  });

  it.each([
    [19, false],
    [20, true],
  ])('with %i questions seen sets isVisible to %s', (seenCount, isVisible) => {
    const readiness = getReadinessAfter(questionBank.questions.slice(0, seenCount));
    expect(readiness).toMatchObject({ seenCount, isVisible });
  });

  it('names the topic that loses the most score', () => {
    const questions = questionBank.questions.filter(({ topicId }) => topicId !== 'probability');
    expect(getReadinessAfter(questions).largestGainTopic.id).toBe('probability');
  });

  it('names no topic when every question was answered today', () => {
    const readiness = getReadinessAfter(questionBank.questions, { lastReview: NOW });
    expect(readiness).toMatchObject({ percent: 100, largestGainTopic: null });
  });

  it('leaves out the card of a retired question', () => {
    expect(getReadinessAfter([{ id: 'retired-01' }])).toMatchObject({ percent: 25, seenCount: 0 });
  });

  it('stays at most 100% when the clock is set back', () => {
    const readiness = getReadinessAfter(questionBank.questions, { lastReview: NOW + 30 * DAY_MS });
    expect(readiness.percent).toBe(100);
  });
});
