import type { Download, FileChooser, Page } from '@playwright/test';

/** The label of a menu row continues with its value and detail, so `title` is only its start. */
export async function pressRow(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
}

export async function downloadFile(page: Page, rowTitle: string): Promise<Download> {
  const download = page.waitForEvent('download');
  await pressRow(page, rowTitle);
  return download;
}

export async function pickFile(
  page: Page,
  rowTitle: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressRow(page, rowTitle);
  await (await fileChooser).setFiles(file);
}
