import { expect, type Locator, type Page, test } from '@playwright/test';

import { chooseAnswer, getShownQuestion, openPreview, pressButton } from './preview';

async function startExam(page: Page) {
  await pressButton(page, /^Mock exam,/);
  await pressButton(page, 'Start');
}

async function openSampleHistory(page: Page) {
  await openPreview(page, 'sample');
  await pressButton(page, /^Mock exam,/);
  await pressButton(page, /^Mock history,/);
  const rows = page.getByRole('button', { name: /of 50 correct/ });
  await expect(rows).toHaveCount(4);
  return rows;
}

async function swipeLeft(page: Page, row: Locator, distance: number) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (offset: number) => [{ x: x + width - 10 - offset, y: y + height / 2 }];
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let offset = 20; offset <= distance; offset += 20) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('scores a full exam of 50 different questions and lists it in the history', async ({
  page,
}) => {
  test.slow();
  await openPreview(page);
  await startExam(page);

  const questionIds = new Set();
  for (let number = 1; number <= 50; number += 1) {
    await expect(page.getByRole('heading', { name: `Question ${number} of 50` })).toBeVisible();
    questionIds.add((await getShownQuestion(page)).id);
    await chooseAnswer(page, { correct: number <= 41 });
    await pressButton(page, number < 50 ? 'Next' : 'Submit');
  }
  await pressButton(page, 'Submit and see result');

  expect(questionIds.size).toBe(50);
  await expect(page.getByRole('img', { name: '82% (41 of 50 correct)' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Passed', exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Mock exam, Latest 82% · pass line 80%');
  await pressButton(page, /^Mock history,/);
  await expect(
    page.getByRole('button', { name: /82% \(41 of 50 correct\), Passed/ }),
  ).toBeVisible();
});

test('resumes at the same question after a reload', async ({ page }) => {
  await openPreview(page);
  await startExam(page);
  await pressButton(page, 'Next');
  await chooseAnswer(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Question 2 of 50' })).toBeVisible();
  await expect(page.getByText('1 answered · 0 flagged')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(1);
});

test('asks to delete an attempt that is dragged with a mouse, without opening it', async ({
  page,
}) => {
  const rows = await openSampleHistory(page);
  await rows.first().hover();
  const { x, y } = await rows.first().boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + 20, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Delete');

  await expect(rows).toHaveCount(3);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('deletes an attempt after a swipe and a confirmation', async ({ page }) => {
    const rows = await openSampleHistory(page);

    await swipeLeft(page, rows.filter({ hasText: 'Jan 8, 2027' }), 160);
    await pressButton(page, 'Delete');

    await expect(rows).toHaveCount(3);
    await expect(rows.filter({ hasText: 'Jan 8, 2027' })).toHaveCount(0);
  });

  test('keeps a swiped attempt, which still opens, after Cancel', async ({ page }) => {
    const rows = await openSampleHistory(page);

    await swipeLeft(page, rows.first(), 160);
    await pressButton(page, 'Cancel');

    await expect(rows).toHaveCount(4);
    await rows.first().tap();
    await expect(page.getByRole('heading', { name: 'Mock result' })).toBeVisible();
  });
});
