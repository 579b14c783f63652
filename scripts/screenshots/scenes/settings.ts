import { PREVIEW_STATE_KEY, type PreviewState } from '../../../dev/previewState';
import { pressButton } from '../../../e2e/preview';
import { defineScene, type Scene } from '../scene';

async function openSettings({ page, t }: Scene): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
}

/** The label of a row continues with its value and detail. */
async function pressRow({ page }: Scene, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
}

async function setPreviewState({ page }: Scene, state: Partial<PreviewState>): Promise<void> {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: PREVIEW_STATE_KEY,
    value: JSON.stringify(state),
  });
}

async function exportBackup(scene: Scene): Promise<string> {
  const download = scene.page.waitForEvent('download');
  await pressRow(scene, scene.t('backup.export.title'));
  return (await download).path();
}

async function pickFile(scene: Scene, filePath: string): Promise<void> {
  const fileChooser = scene.page.waitForEvent('filechooser');
  await pressRow(scene, scene.t('backup.restore.title'));
  await (await fileChooser).setFiles(filePath);
}

defineScene('settings and reminder', 'freshInstall', async scene => {
  const { page, t, capture } = scene;
  await openSettings(scene);
  await setPreviewState(scene, { deniesNotifications: true });
  await page.getByRole('switch').click();
  await capture('settings-reminder-denied');
  await setPreviewState(scene, {});
  await page.getByRole('switch').click();
  await capture('settings');
  await pressRow(scene, t('settings.reminder.time'));
  await capture('settings-reminder-time');
});

defineScene('settings notices', 'freshInstall', async scene => {
  const { page, t, capture } = scene;
  await openSettings(scene);
  await pressRow(scene, t('settings.officialInfo.title'));
  await capture('settings-official-info');
  await pressButton(page, t('common.back'));
  await pressRow(scene, t('settings.privacy.title'));
  await capture('settings-privacy');
  await pressButton(page, t('common.back'));
  await pressRow(scene, t('settings.licenses.title'));
  await capture('settings-licenses');
  await pressRow(scene, 'Noto Sans JP');
  await capture('settings-license-text');
});

defineScene('settings reset and restore', 'sampleProgress', async scene => {
  const { page, t, capture } = scene;
  await openSettings(scene);
  const backupPath = await exportBackup(scene);
  await setPreviewState(scene, { failsReads: true });
  await pressRow(scene, t('backup.export.title'));
  await capture('settings-export-failed');
  await setPreviewState(scene, {});
  await pressRow(scene, t('settings.reset.title'));
  await capture('settings-reset');
  await page.getByRole('textbox').fill('RESET');
  await pressButton(page, t('settings.reset.confirm'));
  await capture('settings-reset-done');
  await pickFile(scene, __filename);
  await capture('settings-restore-refused');
  await pressButton(page, t('common.close'));
  await pickFile(scene, backupPath);
  await capture('settings-restore-confirm');
  await setPreviewState(scene, { failsWrites: true });
  await pressButton(page, t('backup.restore.confirm'));
  await capture('settings-restore-failed');
});

defineScene('settings last resorts', 'sampleProgress', async scene => {
  const { page, t, capture } = scene;
  await openSettings(scene);
  const backupPath = await exportBackup(scene);
  await page.evaluate(() => localStorage.setItem('teichaku/progress', '{'));
  await page.reload();
  await setPreviewState(scene, { failsWrites: true });
  await pressRow(scene, t('settings.reset.title'));
  await page.getByRole('textbox').fill('RESET');
  await pressButton(page, t('settings.reset.confirm'));
  await capture('load-error-reset-failed');
  await pressButton(page, t('common.cancel'));
  await pickFile(scene, backupPath);
  await capture('load-error-restore-confirm');
  // A file that is never read to its end keeps the progress dialog on screen.
  await pressButton(page, t('common.cancel'));
  await page.evaluate(() => Object.assign(File.prototype, { text: () => new Promise(() => {}) }));
  await pickFile(scene, backupPath);
  await capture('load-error-restore-progress');
});
