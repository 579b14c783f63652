import { readFileSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';

import { downloadFile, pickFile, pressRow } from './menuRows';
import { openPreview, openTab, pressButton } from './preview';

async function exportBackup(page: Page) {
  const filePath = await (await downloadFile(page, 'Export a backup')).path();
  const text = readFileSync(filePath, 'utf8');
  return { filePath, text, data: { ...JSON.parse(text), exportedAt: null } };
}

test('export, reset and restore give equal data through a downloaded file', async ({ page }) => {
  await openPreview(page, 'sample');
  await openTab(page, 'Settings');
  const backup = await exportBackup(page);
  expect(backup.data.mockAttempts).toHaveLength(4);

  await pressRow(page, 'Reset all progress');
  await page.getByRole('textbox', { name: 'Type RESET to confirm' }).fill('reset');
  await pressButton(page, 'Reset');
  await expect(page.getByText('Progress reset.')).toBeVisible();
  expect((await exportBackup(page)).data).toMatchObject({ reviewLogs: [], mockAttempts: [] });

  await pickFile(page, 'Restore from a backup', backup.filePath);
  await pressButton(page, 'Replace and restore');
  await expect(page.getByText('Backup restored.')).toBeVisible();
  await page.reload();
  await openTab(page, 'Settings');

  expect((await exportBackup(page)).data).toEqual(backup.data);
});

test('a truncated download is refused and changes nothing', async ({ page }) => {
  await openPreview(page, 'sample');
  await openTab(page, 'Settings');
  const backup = await exportBackup(page);
  const buffer = Buffer.from(backup.text.slice(0, 5000));

  await pickFile(page, 'Restore from a backup', {
    name: 'cut.json',
    mimeType: 'text/plain',
    buffer,
  });
  await expect(page.getByText('The backup is incomplete.')).toBeVisible();
  await pressButton(page, 'Close');

  expect((await exportBackup(page)).data).toEqual(backup.data);
});
