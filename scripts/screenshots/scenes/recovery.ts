import { chooseAnswer, pressButton, setPreviewState } from '../../../e2e/preview';
import { defineScene } from '../scene';

defineScene('failed save', 'freshInstall', async ({ page, t, language, capture }) => {
  await pressButton(page, t('home.review.start'));
  await setPreviewState(page, { failsWrites: true });
  await chooseAnswer(page, { language });
  await capture('save-error');
});

defineScene('damaged records', 'sampleProgress', async ({ page, t, capture }) => {
  await page.evaluate(() => {
    const keys = Object.keys(localStorage);
    for (const prefix of ['teichaku/reviewLogs/', 'teichaku/mockAttempts/']) {
      localStorage.setItem(keys.find(key => key.startsWith(prefix)) ?? prefix, '{');
    }
    localStorage.setItem('teichaku/errorReports', '{');
  });
  await page.reload();
  await page.getByText(t('recovery.records.title')).waitFor();
  await capture('load-error-records');
  await pressButton(page, t('common.retry'));
  await capture('load-error-records-retried');
  await pressButton(page, t('recovery.records.discard'));
  await capture('load-error-records-delete');
});

defineScene('failed load', 'freshInstall', async ({ page, capture }) => {
  await page.evaluate(() => localStorage.setItem('teichaku/settings', '{'));
  await page.reload();
  await capture('load-error-settings');
  await page.evaluate(() => localStorage.setItem('teichaku/progress', '{'));
  await page.reload();
  await capture('load-error');
});
