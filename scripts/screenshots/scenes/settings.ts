import { downloadFile, pickFile, pressRow } from '../../../e2e/menuRows';
import { openTab, pressButton, setPreviewState } from '../../../e2e/preview';
import { defineScene, type Scene } from '../scene';

async function openSettings({ page, t }: Scene): Promise<void> {
  await openTab(page, t('common.tabs.Settings'));
}

async function exportBackup({ page, t }: Scene): Promise<string> {
  return (await downloadFile(page, t('backup.export.title'))).path();
}

function pickBackup({ page, t }: Scene, filePath: string): Promise<void> {
  return pickFile(page, t('backup.restore.title'), filePath);
}

defineScene('settings and reminder', 'freshInstall', async scene => {
  const { page, t, capture } = scene;
  await openSettings(scene);
  await setPreviewState(page, { deniesNotifications: true });
  await page.getByRole('switch').click();
  await capture('settings-reminder-denied');
  await setPreviewState(page, {});
  await page.getByRole('switch').click();
  await capture('settings');
  await pressRow(page, t('settings.reminder.time'));
  await capture('settings-reminder-time');
});

defineScene('settings notices', 'freshInstall', async scene => {
  const { page, t, capture } = scene;
  await openSettings(scene);
  await pressRow(page, t('settings.officialInfo.title'));
  await capture('settings-official-info');
  await pressButton(page, t('common.back'));
  await pressRow(page, t('settings.privacy.title'));
  await capture('settings-privacy');
  await pressButton(page, t('common.back'));
  await pressRow(page, t('settings.licenses.title'));
  await capture('settings-licenses');
  await pressRow(page, 'Noto Sans JP');
  await capture('settings-license-text');
});

defineScene('settings reset and restore', 'sampleProgress', async scene => {
  const { page, t, capture } = scene;
  await openSettings(scene);
  const backupPath = await exportBackup(scene);
  await setPreviewState(page, { failsReads: true });
  await pressRow(page, t('backup.export.title'));
  await capture('settings-export-failed');
  await setPreviewState(page, {});
  await pressRow(page, t('settings.reset.title'));
  await capture('settings-reset');
  await page.getByRole('textbox').fill('RESET');
  await pressButton(page, t('settings.reset.confirm'));
  await capture('settings-reset-done');
  await pickBackup(scene, __filename);
  await capture('settings-restore-refused');
  await pressButton(page, t('common.close'));
  await pickBackup(scene, backupPath);
  await capture('settings-restore-confirm');
  await setPreviewState(page, { failsWrites: true });
  await pressButton(page, t('backup.restore.confirm'));
  await capture('settings-restore-failed');
});

defineScene('reset and restore after a failed load', 'sampleProgress', async scene => {
  const { page, t, capture } = scene;
  await openSettings(scene);
  const backupPath = await exportBackup(scene);
  await page.evaluate(() => localStorage.setItem('teichaku/progress', '{'));
  await page.reload();
  await setPreviewState(page, { failsWrites: true });
  await pressRow(page, t('settings.reset.title'));
  await page.getByRole('textbox').fill('RESET');
  await pressButton(page, t('settings.reset.confirm'));
  await capture('load-error-reset-failed');
  await pressButton(page, t('common.cancel'));
  await pickBackup(scene, backupPath);
  await capture('load-error-restore-confirm');
  // A file that is never read to its end keeps the progress dialog on screen.
  await pressButton(page, t('common.cancel'));
  await page.evaluate(() => Object.assign(File.prototype, { text: () => new Promise(() => {}) }));
  await pickBackup(scene, backupPath);
  await capture('load-error-restore-progress');
});
