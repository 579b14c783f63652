import { chooseAnswer, pressButton, setPreviewState } from '../../../e2e/preview';
import { defineScene } from '../scene';

defineScene('failed save', 'freshInstall', async ({ page, t, language, capture }) => {
  await pressButton(page, t('home.review.start'));
  await setPreviewState(page, { failsWrites: true });
  await chooseAnswer(page, { language });
  await capture('save-error');
});

defineScene('failed load', 'freshInstall', async ({ page, capture }) => {
  await page.evaluate(() => localStorage.setItem('teichaku/settings', '{'));
  await page.reload();
  await capture('load-error-settings');
  await page.evaluate(() => localStorage.setItem('teichaku/progress', '{'));
  await page.reload();
  await capture('load-error');
});
