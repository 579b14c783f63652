import type { Page } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';

import { chooseAnswer, pressButton, setPreviewState } from '../../../e2e/preview';
import { questionBank } from '../../../src/content';
import { defineScene } from '../scene';

/** Writes the correct answers into the stored running exam when the page next loads. */
async function storeCorrectAnswers(page: Page): Promise<void> {
  const correctIndexes = Object.fromEntries(
    questionBank.questions.map(({ id, correctIndex }) => [id, correctIndex]),
  );
  await page.addInitScript(indexes => {
    const key = 'teichaku/progress';
    const record = JSON.parse(localStorage.getItem(key) ?? '');
    for (const item of record.progress.runningMock.items) {
      item.chosenIndex = indexes[item.questionId];
    }
    localStorage.setItem(key, JSON.stringify(record));
  }, correctIndexes);
}

/** Presses the button whose label is `title` followed by a status. */
function pressCard(page: Page, title: string): Promise<void> {
  return pressButton(page, new RegExp(`^${title},`));
}

defineScene('mock exam', 'freshInstall', async ({ page, t, language, capture }) => {
  await pressCard(page, t('mock.title'));
  await capture('mock-setup');
  await pressCard(page, t('mock.history.title'));
  await capture('mock-history-empty');
  await pressButton(page, t('mock.home.firstPrompt'));
  await pressButton(page, t('mock.setup.start'));
  for (const correct of [true, false, true]) {
    await chooseAnswer(page, { language, correct });
    await pressButton(page, t('mock.exam.next'));
  }
  await chooseAnswer(page, { language });
  await pressButton(page, t('mock.exam.flag'));
  await capture('mock-question');
  await setPreviewState(page, { clockOffsetMs: 51 * millisecondsInMinute });
  await pressButton(page, t('mock.navigator.title'));
  await capture('mock-navigator');
  await pressCard(page, t('mock.questionNumber', { number: 50 }));
  await capture('mock-last-question');
  await pressButton(page, t('mock.exam.submit'));
  await capture('mock-submit');
  await pressButton(page, t('mock.exam.backToExam'));
  await pressButton(page, t('mock.exam.close'));
  await capture('mock-leave');
  await pressButton(page, t('mock.leaveDialog.continueLater'));
  await page.getByRole('button', { name: t('mock.home.continueLabel') }).hover();
  await capture('home-mock-running');
  await pressCard(page, t('mock.title'));
  await capture('mock-setup-running');
  await setPreviewState(page, { clockOffsetMs: 60 * millisecondsInMinute });
  await page.getByText(t('mock.result.timedOut')).waitFor();
  await capture('mock-result-timed-out');
});

defineScene('mock last minute', 'freshInstall', async ({ page, t, capture }) => {
  await pressCard(page, t('mock.title'));
  await pressButton(page, t('mock.setup.start'));
  await setPreviewState(page, { clockOffsetMs: 59 * millisecondsInMinute });
  await page.getByRole('timer').getByText(/^00:/).waitFor();
  await capture('mock-last-minute');
});

defineScene('mock passed', 'freshInstall', async ({ page, t, capture }) => {
  await pressCard(page, t('mock.title'));
  await pressButton(page, t('mock.setup.start'));
  await page.getByRole('timer').waitFor();
  await storeCorrectAnswers(page);
  await page.reload();
  await pressButton(page, t('mock.exam.submitLabel'));
  await pressButton(page, t('mock.submitDialog.confirm'));
  await capture('mock-result-passed');
  await pressButton(page, t('common.done'));
  await pressCard(page, t('mock.title'));
  await pressCard(page, t('mock.history.title'));
  await capture('mock-history-passed');
});

defineScene('mock history', 'sampleProgress', async ({ page, t, capture }) => {
  const rows = page.getByRole('button', { name: /^.*2027.*%/ });
  await pressCard(page, t('mock.title'));
  await pressCard(page, t('mock.history.title'));
  await capture('mock-history');
  await page
    .getByRole('button', { name: new RegExp(t('mock.history.deleteLabel', { date: '.+' })) })
    .first()
    .click();
  await capture('mock-history-delete');
  await pressButton(page, t('common.cancel'));
  await setPreviewState(page, { failsReads: true });
  await rows.first().click();
  await capture('mock-result-error');
  await setPreviewState(page, {});
  await pressButton(page, t('common.retry'));
  await capture('mock-result');
});
