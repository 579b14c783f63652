import { screen } from '@testing-library/react-native';

import {
  getButton,
  pressButton,
  readSavedData,
  renderApp,
  resumeApp,
} from '../../../../test/renderApp';
import { completeQuestion } from '../../../../test/studyActions';
import { parseLocalTime, setTimeZone } from '../../../../test/time';

async function openExamPlan(options = {}) {
  const services = await renderApp(options);
  await pressButton(/^(Set exam date|Exam |試験日を設定)/);
  return services;
}

async function readExamDate(services) {
  return (await readSavedData(services)).settings.examDate;
}

describe('the calendar', () => {
  it('saves a date of the next month and counts the days to it', async () => {
    const services = await openExamPlan();

    await pressButton('Next month');
    await pressButton('Wednesday, February 3');

    expect(await readExamDate(services)).toBe('2027-02-03');
    expect(screen.getByText('24 days to go')).toBeOnTheScreen();
  });

  it('saves the tapped date in a time zone west of UTC', async () => {
    setTimeZone('America/Los_Angeles');
    const services = await openExamPlan({ now: parseLocalTime('2027-03-01 20:00') });

    await pressButton('Sunday, March 14');

    expect(await readExamDate(services)).toBe('2027-03-14');
  });

  it('offers today and no earlier date', async () => {
    await openExamPlan();

    expect(getButton('Today, Sunday, January 10')).toBeEnabled();
    expect(getButton('Saturday, January 9')).toBeDisabled();
    expect(getButton('Previous month')).toBeDisabled();
  });

  it('takes today from the injected clock', async () => {
    await openExamPlan({ clock: { now: () => parseLocalTime('2028-02-29 09:00') } });

    expect(getButton('Today, Tuesday, February 29')).toBeOnTheScreen();
  });

  it('stops offering a date that passes while the screen is open', async () => {
    const services = await openExamPlan();

    await resumeApp(services, parseLocalTime('2027-01-11 07:00'));

    expect(getButton('Sunday, January 10')).toBeDisabled();
  });

  it('opens on the month of the exam', async () => {
    await openExamPlan({ settings: { examDate: '2027-06-12' } });

    expect(getButton('Saturday, June 12: exam date')).toBeOnTheScreen();
  });

  it('opens on the current month after the exam has passed', async () => {
    await openExamPlan({ settings: { examDate: '2026-11-14' } });

    expect(screen.getByText('Nov 14 has passed.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  it('names the month and the days in Japanese', async () => {
    await openExamPlan({ locale: 'ja-JP' });

    expect(screen.getByRole('heading', { name: '2027年1月' })).toBeOnTheScreen();
    expect(getButton('1月20日（水）')).toBeOnTheScreen();
  });
});

it('clears the date, and with it exam-day practice', async () => {
  const services = await openExamPlan({ settings: { examDate: '2027-01-20' } });

  await pressButton('Clear exam date');

  expect(await readExamDate(services)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Start exam-day practice' })).not.toBeOnTheScreen();
});

it('warns about the pace as soon as a near date is picked, and fixes it', async () => {
  const services = await openExamPlan();

  await pressButton('Wednesday, January 20');
  await pressButton('Raise to 16 new a day');

  expect((await readSavedData(services)).settings.newPerDay).toBe(16);
});

it('sizes the plan and the practice by the daily goal', async () => {
  await openExamPlan({ settings: { examDate: '2027-02-03' } });

  await pressButton('Increase Daily goal');
  expect(
    screen.getByText('Practise the 25 questions that add most to your exam score, about 19 min.'),
  ).toBeOnTheScreen();
  await pressButton('Start exam-day practice');

  expect(screen.getByLabelText('Question 1 of 25')).toBeOnTheScreen();
});

it('offers exam-day practice also while a distant exam makes the review the plan', async () => {
  const services = await openExamPlan({ settings: { examDate: '2027-11-13' } });

  expect(screen.getByText('Learn 10 new questions today, about 8 min.')).toBeOnTheScreen();
  await pressButton('Start exam-day practice');
  await completeQuestion();

  expect((await readSavedData(services)).progress.recentLogs).toMatchObject([{ source: 'drill' }]);
});
