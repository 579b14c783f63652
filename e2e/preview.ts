import { expect, type Page } from '@playwright/test';

import { questionBank } from '../src/content';
import type { Language } from '../src/domain/questions/language';
import type { Question } from '../src/domain/questions/question';

/** Sunday, 2027-01-10 09:00 in Asia/Tokyo. */
const START_TIME = new Date('2027-01-10T09:00:00+09:00');

/** Opens Home on a clock that starts at `START_TIME`. `query` is described in dev/main.tsx. */
export async function openPreview(page: Page, query = ''): Promise<void> {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(`/?${query}`);
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function getShownQuestion(page: Page, language: Language = 'en'): Promise<Question> {
  await expect(page.getByRole('radio').first()).toBeVisible();
  const headings = await page.getByRole('heading').allTextContents();
  const question = questionBank.questions.find(({ stem }) => headings.includes(stem[language]));
  if (question === undefined) {
    throw new Error(`No question among the headings: ${headings.join(' | ')}`);
  }
  return question;
}

/** Taps the correct choice, or a wrong one, of the question on screen. */
export async function chooseAnswer(
  page: Page,
  { correct = true, language = 'en' }: { correct?: boolean; language?: Language } = {},
): Promise<void> {
  const { choices, correctIndex } = await getShownQuestion(page, language);
  const text = choices[correct ? correctIndex : (correctIndex + 1) % choices.length]?.[language];
  const rows = page.getByRole('radio');
  const labels = await rows.evaluateAll(elements => elements.map(element => element.ariaLabel));
  await rows.nth(labels.findIndex(label => label?.slice('A. '.length) === text)).click();
}

/** Answers the study question on screen and moves on with Good or Next. */
export async function completeQuestion(
  page: Page,
  options: Parameters<typeof chooseAnswer>[1] = {},
): Promise<void> {
  await chooseAnswer(page, options);
  await page.getByTestId('rate-good').or(page.getByTestId('next-question')).click();
}
