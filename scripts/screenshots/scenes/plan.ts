import { completeQuestion, pressButton } from '../../../e2e/preview';
import { defineScene, type Scene } from '../scene';

const JANUARY_14 = /January 14|1月14日/;
const JANUARY_8 = /January 8:|1月8日.*：.*%/;

async function relaunchOnDate({ page }: Scene, date: string): Promise<void> {
  await page.clock.setSystemTime(new Date(`${date}T09:00:00+09:00`));
  await page.reload();
}

defineScene('exam plan', 'sampleProgress', async scene => {
  const { page, t, capture } = scene;
  await pressButton(page, t('home.examChip.none'));
  await capture('plan-no-date');
  await pressButton(page, JANUARY_14);
  await capture('plan-pace-warning');
  await pressButton(page, t('common.back'));
  await capture('home-practice');
  await relaunchOnDate(scene, '2027-01-14');
  await pressButton(page, t('home.examChip.today'));
  await capture('plan-exam-today');
  await relaunchOnDate(scene, '2027-01-15');
  await capture('home-exam-passed');
  await pressButton(page, t('home.pastExam.action'));
  await capture('plan-exam-passed');
});

defineScene('progress of two weeks', 'sampleProgress', async ({ page, t, capture }) => {
  await pressButton(page, t('progress.title'));
  await capture('progress');
  await pressButton(page, JANUARY_8);
  await capture('progress-calendar');
});

defineScene('progress of a new learner', 'freshInstall', async ({ page, t, language, capture }) => {
  await pressButton(page, t('progress.title'));
  await capture('progress-empty');
  await pressButton(page, t('home.review.start'));
  await completeQuestion(page, { language });
  await pressButton(page, t('study.closeSession'));
  await capture('progress-first-answer');
});
