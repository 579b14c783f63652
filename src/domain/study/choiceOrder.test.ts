import { questionBank } from '../../content';
import { createChoiceOrder } from './choiceOrder';

function createOrder(keepChoiceOrder) {
  const draws = [0.5, 0.9, 0.1, 0.3];
  const question = { ...questionBank.getQuestion('sql-01'), keepChoiceOrder };
  return createChoiceOrder(question, () => draws.shift());
}

describe('createChoiceOrder', () => {
  it('shuffles the stored indexes', () => {
    expect(createOrder(false)).toEqual([2, 3, 0, 1]);
  });

  it('keeps the stored order when keepChoiceOrder is set', () => {
    expect(createOrder(true)).toEqual([0, 1, 2, 3]);
  });
});
