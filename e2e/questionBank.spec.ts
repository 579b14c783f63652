import { expect, type Page, test } from '@playwright/test';

import { questionBank } from '../src/content';
import { LANGUAGES } from '../src/domain/questions/language';
import { getI18n } from '../src/i18n';
import { openPreview, pressButton } from './preview';

test.use({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

/** Stores a daily challenge that holds the whole bank, in order. */
async function queueEveryQuestion(page: Page) {
  await page.evaluate(
    questionIds => {
      const record = JSON.parse(localStorage.getItem('teichaku/progress'));
      const challenge = { date: '2027-01-10', questionIds, answeredIds: [], completed: false };
      record.progress.dailyChallenge = challenge;
      localStorage.setItem('teichaku/progress', JSON.stringify(record));
    },
    questionBank.questions.map(question => question.id),
  );
  await page.reload();
}

/** The visible texts that are cut off or reach outside the window. */
function findClippedTexts(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1;
      })
      .map(element => element.textContent),
  );
}

for (const language of LANGUAGES) {
  test.describe(() => {
    test.use({ locale: language });

    test(`fits every question and explanation into 320 dp in ${language}`, async ({ page }) => {
      test.slow();
      const { t } = getI18n(language);
      await openPreview(page);
      await queueEveryQuestion(page);
      await pressButton(page, t('home.challenge.startLabel'));

      for (const { id, stem } of questionBank.questions) {
        await expect(page.getByRole('heading', { name: stem[language] })).toBeAttached();
        // A dispatched click does not wait for the double-tap guard.
        await page.getByLabel(t('study.doNotKnow'), { exact: true }).dispatchEvent('click');
        await expect(page.getByTestId('next-question')).toBeAttached();
        expect.soft(await findClippedTexts(page), id).toEqual([]);
        await page.getByTestId('next-question').dispatchEvent('click');
      }
    });
  });
}
