import countBy from 'lodash/countBy';
import range from 'lodash/range';

import { NOW } from '../../../test/builders';
import { createSeededRandom } from '../../../test/random';
import { questionBank } from '../../content';
import { allocateQuestions, createMock } from './createMock';

function getCounts(weights: number[]) {
  const areas = weights.map((mockWeight, index) => ({ id: `area-${index}`, mockWeight }));
  return allocateQuestions(areas, 50).map(({ questionCount }) => questionCount);
}

function drawQuestionIds(seed: number) {
  const mock = createMock('mock-1', questionBank, NOW, createSeededRandom(seed));
  return mock.items.map(item => item.questionId);
}

describe('allocateQuestions', () => {
  it('gives the remainder of uneven weights to the largest area', () => {
    expect(getCounts([0.15, 0.19, 0.45, 0.21])).toEqual([7, 9, 24, 10]);
  });

  it('gives the remainder to only one of several equally large areas', () => {
    expect(getCounts([1 / 3, 1 / 3, 1 / 3])).toEqual([18, 16, 16]);
  });

  it('loses no question to floating-point error', () => {
    expect(getCounts([0.7 - 0.6, 0.9])).toEqual([5, 45]);
  });
});

describe('createMock', () => {
  it('draws questions by area weight', () => {
    expect(countBy(drawQuestionIds(1), id => questionBank.getQuestion(id).areaId)).toEqual({
      foundation: 6,
      'data-science': 23,
      'data-engineering': 12,
      'value-creation': 9,
    });
  });

  it('never repeats a question within an exam', () => {
    const uniqueCounts = range(100).map(seed => new Set(drawQuestionIds(seed)).size);

    expect(new Set(uniqueCounts)).toEqual(new Set([50]));
  });

  it('can draw every question of the bank', () => {
    expect(new Set(range(100).flatMap(drawQuestionIds)).size).toBe(155);
  });
});
