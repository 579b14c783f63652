import { completeQuestions, pressButton } from '../../../e2e/preview';
import { defineScene } from '../scene';

defineScene('home on a fresh install', 'freshInstall', async ({ page, t, language, capture }) => {
  await capture('home-fresh');
  await pressButton(page, t('home.review.start'));
  await completeQuestions(page, 10, { language });
  await pressButton(page, t('common.done'));
  await capture('home-done');
});

defineScene('home with progress', 'sampleProgress', async ({ page, t, capture }) => {
  await capture('home-review');
  await pressButton(page, t('plan.method.title'));
  await capture('home-readiness-method');
});
