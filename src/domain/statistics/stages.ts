import { getActiveCards, type Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import type { Card } from '../scheduling/card';

/** In descending order of retention. */
export const STAGES = ['retained', 'reviewing', 'learning', 'unseen'] as const;

export type Stage = (typeof STAGES)[number];

export const RETAINED_STABILITY_DAYS = 21;

function getStage({ state, stability }: Card): Stage {
  switch (state) {
    case 'new':
      return 'unseen';
    case 'learning':
    case 'relearning':
      return 'learning';
    case 'review':
      return stability >= RETAINED_STABILITY_DAYS ? 'retained' : 'reviewing';
  }
}

export function countStages(
  progress: Pick<Progress, 'cards'>,
  bank: QuestionBank,
): Record<Stage, number> {
  const counts = { retained: 0, reviewing: 0, learning: 0, unseen: 0 };
  for (const card of getActiveCards(progress, bank)) {
    counts[getStage(card)] += 1;
  }
  return counts;
}
