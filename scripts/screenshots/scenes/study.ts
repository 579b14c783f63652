import {
  chooseAnswer,
  completeQuestion,
  completeQuestions,
  pressButton,
} from '../../../e2e/preview';
import { defineScene } from '../scene';

defineScene('review session', 'freshInstall', async ({ page, t, language, capture }) => {
  await pressButton(page, t('home.review.start'));
  await capture('study-question');
  await chooseAnswer(page, { language });
  await capture('study-correct');
  await page.getByTestId('rate-good').click();
  await chooseAnswer(page, { language, correct: false });
  await capture('study-wrong');
  await pressButton(page, t('study.next'));
  await pressButton(page, t('study.doNotKnow'));
  await capture('study-skipped');
  await pressButton(page, t('study.next'));
  await completeQuestions(page, 9, { language });
  await capture('study-summary');
  await page.getByRole('button', { name: /: / }).first().click();
  await capture('study-explanation');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.done'));
  await page.getByTestId('start-review').click();
  await capture('study-caught-up');
});

defineScene('daily challenge', 'sampleProgress', async ({ page, t, language, capture }) => {
  await pressButton(page, t('home.challenge.startLabel'));
  await completeQuestion(page, { language });
  await pressButton(page, t('study.closeSession'));
  await capture('home-challenge-in-progress');
  await pressButton(page, t('home.challenge.resumeLabel'));
  await completeQuestions(page, 4, { language });
  await capture('challenge-complete');
  await pressButton(page, t('common.done'));
  await capture('home-challenge-done');
});
