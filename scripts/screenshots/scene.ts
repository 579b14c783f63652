import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import type { TFunction } from 'i18next';

import { openPreview, setSafeAreaInsets } from '../../e2e/preview';
import type { Language } from '../../src/domain/questions/language';
import { getI18n } from '../../src/i18n';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const SETTLE_MS = 400;

export interface Scene {
  page: Page;
  language: Language;
  t: TFunction;
  /** Saves `<name>.png`, and `<name>-full.png` if the screen scrolls, and checks the screen with axe. */
  capture(name: string): Promise<void>;
}

/** How much taller the window has to be for no visible scroll view to scroll. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      element =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map(view => view.scrollHeight - view.clientHeight));
  });
}

async function captureScreen(page: Page, filePrefix: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${filePrefix}.png` });
  const viewport = page.viewportSize();
  const overflow = await measureOverflow(page);
  if (viewport !== null && overflow > 0) {
    await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${filePrefix}-full.png`, scale: 'css' });
    await page.setViewportSize(viewport);
  }
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(seriousViolations, `axe on ${name}`).toEqual([]);
}

/** Declares a sequence of steps in the preview that starts on Home, once for each variant. */
export function defineScene(
  title: string,
  start: 'freshInstall' | 'sampleProgress',
  run: (scene: Scene) => Promise<void>,
): void {
  test(title, async ({ page }, { project }) => {
    const variant = VARIANTS[project.name];
    if (variant === undefined) {
      throw new RangeError(`No variant for project "${project.name}"`);
    }
    await setSafeAreaInsets(page, SAFE_AREA_INSETS);
    const sampleFlag = start === 'sampleProgress' ? '&sample' : '';
    await openPreview(page, `textScale=${variant.textScale}${sampleFlag}`);
    await run({
      page,
      language: variant.language,
      t: getI18n(variant.language).t,
      async capture(name) {
        await captureScreen(page, path.join(OUTPUT_DIRECTORY, project.name, name));
        await checkAccessibility(page, name);
      },
    });
  });
}
