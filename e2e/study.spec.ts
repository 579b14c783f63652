import { expect, test } from '@playwright/test';

import { chooseAnswer, completeQuestions, openPreview, pressButton } from './preview';

test('shows 7 new after three answers and a reload', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Start review');

  await completeQuestions(page, 3);
  await page.reload();

  await expect(page.getByTestId('new-count')).toHaveText('7');
});

test('does not answer the next question with a double click on Good', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openPreview(page);
  await pressButton(page, 'Start review');
  await chooseAnswer(page);

  await page.getByRole('button', { name: /^Good/ }).dblclick({ delay: 40 });

  await expect(page.getByText('2 / 10')).toBeVisible();
  await expect(page.getByRole('button', { name: "I don't know" })).toBeAttached();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await pressButton(page, 'Start review');
  });

  test('shows the verdict and the correct choice without scrolling', async ({ page }) => {
    for (let answerCount = 0; answerCount < 6; answerCount += 1) {
      await chooseAnswer(page, { correct: false });

      await expect(page.getByRole('heading', { name: 'Incorrect' })).toBeInViewport();
      await expect(page.getByRole('radio', { name: /Correct answer/ })).toBeInViewport({
        ratio: 0.99,
      });
      await pressButton(page, 'Next');
    }
  });

  test('scrolls to the explanation from the verdict panel', async ({ page }) => {
    await chooseAnswer(page, { correct: false });

    await pressButton(page, 'Explanation');

    await expect(page.getByRole('heading', { name: 'Explanation' })).toBeInViewport();
  });

  test('starts the next question at the top', async ({ page }) => {
    await chooseAnswer(page, { correct: false });
    await page.getByRole('heading', { name: 'Explanation' }).scrollIntoViewIfNeeded();

    await pressButton(page, 'Next');

    await expect(page.getByText('New question', { exact: true })).toBeInViewport();
  });
});
