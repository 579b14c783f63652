import { expect, type Locator, type Page } from '@playwright/test';

import { PREVIEW_STATE_KEY, type PreviewState } from '../dev/previewState';
import { questionBank } from '../src/content';
import type { Language } from '../src/domain/questions/language';
import type { Question } from '../src/domain/questions/question';
import { getChoiceIndex } from '../test/simulateAnswer';

/** Sunday, 2027-01-10 09:00 in Asia/Tokyo. */
const START_TIME = new Date('2027-01-10T09:00:00+09:00');

/** Opens Home on a clock that starts at `START_TIME`. `query` is described in dev/main.tsx. */
export async function openPreview(page: Page, query = ''): Promise<void> {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(`/?${query}`);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Replaces the state of the preview controls. Omitted controls return to their defaults. */
export async function setPreviewState(page: Page, state: Partial<PreviewState>): Promise<void> {
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: PREVIEW_STATE_KEY,
    json: JSON.stringify(state),
  });
}

/** Emulates a phone's status bar and home indicator. */
export async function setSafeAreaInsets(
  page: Page,
  insets: { top: number; bottom: number },
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await getTab(page, name).click();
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

interface AnswerOptions {
  correct?: boolean;
  language?: Language;
}

/** Taps the correct choice, or a wrong one, of the question on screen. */
export async function chooseAnswer(
  page: Page,
  { correct = true, language = 'en' }: AnswerOptions = {},
): Promise<void> {
  const question = await getShownQuestion(page, language);
  const text = question.choices[getChoiceIndex(question, correct)]?.[language];
  const rows = page.getByRole('radio');
  const labels = await rows.evaluateAll(elements => elements.map(element => element.ariaLabel));
  await rows.nth(labels.findIndex(label => label?.slice('A. '.length) === text)).click();
}

/** Good after a ratable answer, otherwise Next. */
export function getAdvanceButton(page: Page): Locator {
  return page.getByTestId('rate-good').or(page.getByTestId('next-question'));
}

/** Answers the study question on screen and moves on with Good or Next. */
export async function completeQuestion(page: Page, options: AnswerOptions = {}): Promise<void> {
  await chooseAnswer(page, options);
  await getAdvanceButton(page).click();
}

export async function completeQuestions(
  page: Page,
  count: number,
  options: AnswerOptions = {},
): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await completeQuestion(page, options);
  }
}
