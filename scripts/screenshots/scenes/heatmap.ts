import { completeQuestion, pressButton } from '../../../e2e/preview';
import { defineScene } from '../scene';

defineScene('heatmap with weak topics', 'sampleProgress', async ({ page, t, capture }) => {
  await page.getByRole('tab', { name: t('common.tabs.Heatmap') }).click();
  await capture('heatmap');
  await pressButton(page, /^SQL/);
  await capture('heatmap-topic');
});

defineScene('heatmap from the start', 'freshInstall', async ({ page, t, language, capture }) => {
  await page.getByRole('tab', { name: t('common.tabs.Heatmap') }).click();
  await capture('heatmap-empty');
  await pressButton(page, /^SQL/);
  await capture('heatmap-topic-empty');
  await pressButton(page, t('heatmap.topic.drill'));
  for (let remainingCount = 3; remainingCount > 0; remainingCount -= 1) {
    await completeQuestion(page, { language });
  }
  await pressButton(page, t('study.closeSession'));
  await page.getByRole('tab', { name: t('common.tabs.Heatmap') }).click();
  await capture('heatmap-no-weak-topics');
});
