import { completeQuestions, openTab, pressButton } from '../../../e2e/preview';
import { defineScene } from '../scene';

defineScene('heatmap with weak topics', 'sampleProgress', async ({ page, t, capture }) => {
  await openTab(page, t('common.tabs.Heatmap'));
  await capture('heatmap');
  await pressButton(page, /^SQL/);
  await capture('heatmap-topic');
});

defineScene('drill with misses', 'freshInstall', async ({ page, t, language, capture }) => {
  await openTab(page, t('common.tabs.Heatmap'));
  await pressButton(page, /^SQL/);
  await pressButton(page, t('heatmap.topic.drill'));
  await completeQuestions(page, 2, { language, correct: false });
  await completeQuestions(page, 4, { language });
  await capture('drill-summary');
});

defineScene('heatmap from the start', 'freshInstall', async ({ page, t, language, capture }) => {
  await openTab(page, t('common.tabs.Heatmap'));
  await capture('heatmap-empty');
  await pressButton(page, /^SQL/);
  await capture('heatmap-topic-empty');
  await pressButton(page, t('heatmap.topic.drill'));
  await completeQuestions(page, 3, { language });
  await pressButton(page, t('study.closeSession'));
  await openTab(page, t('common.tabs.Heatmap'));
  await capture('heatmap-no-weak-topics');
});
