import { expect, test } from '@playwright/test';

import { pressRow } from './menuRows';
import {
  getButton,
  openPreview,
  openTab,
  pressButton,
  setPreviewState,
  setSafeAreaInsets,
} from './preview';

test.use({ reducedMotion: 'reduce' });

test('keeps a full-height sheet below the status bar while a save has failed', async ({ page }) => {
  await setSafeAreaInsets(page, { top: 59, bottom: 34 });
  await openPreview(page);
  await setPreviewState(page, { failsWrites: true });
  await pressButton(page, 'Dismiss notice');
  await expect(page.getByText('Could not save progress, retry?')).toBeVisible();
  await openTab(page, 'Settings');
  await pressRow(page, 'Licences');
  await pressRow(page, 'Noto Sans JP');
  await getButton(page, 'Close').hover();

  expect((await getButton(page, 'Close').boundingBox()).y).toBeGreaterThanOrEqual(59);
});
