const DEFAULT_MIN_QUESTION_COUNT = 5;

/** Topics planned with more questions than the default. All minimums together make 155. */
const MIN_QUESTION_COUNTS: Record<string, number> = {
  'math-basics': 7,
  'descriptive-statistics': 6,
  'hypothesis-testing': 6,
  'model-evaluation': 6,
  'machine-learning': 6,
  sql: 6,
  security: 6,
  governance: 6,
  'impact-scaling': 6,
};

export function getMinQuestionCount(topicId: string): number {
  return MIN_QUESTION_COUNTS[topicId] ?? DEFAULT_MIN_QUESTION_COUNT;
}
