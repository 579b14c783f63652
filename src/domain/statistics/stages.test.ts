import { buildProgress, buildReviewCard } from '../../../test/builders';
import { questionBank } from '../../content';
import { countStages } from './stages';

it.each([
  ['learning', 3, 'learning'],
  ['relearning', 30, 'learning'],
  ['review', 20.9, 'reviewing'],
  ['review', 21, 'retained'],
])('counts a %s card with stability %d as %s', (state, stability, stage) => {
  const progress = buildProgress({ cards: [buildReviewCard({ state, stability })] });

  expect(countStages(progress, questionBank)).toMatchObject({ [stage]: 1, unseen: 154 });
});

it('leaves out the card of a retired question', () => {
  const progress = buildProgress({ cards: [buildReviewCard({ questionId: 'retired-01' })] });

  expect(countStages(progress, questionBank)).toEqual({
    retained: 0,
    reviewing: 0,
    learning: 0,
    unseen: 155,
  });
});
