import fc from 'fast-check';

import {
  addAnswer,
  buildProgress,
  buildReviewCard,
  buildSettings,
  NOW,
} from '../../../test/builders';
import { createSeededRandom } from '../../../test/random';
import { DAY_MS } from '../../../test/time';
import { questionBank } from '../../content';
import { getUnseenIds } from '../study/newCards';
import { getReviewQueue } from '../study/reviewQueue';
import { addLocalDays } from '../time/localDate';
import { getDailyPlan } from './dailyPlan';
import { getExamPracticeIds } from './examPractice';

function buildExamSettings(daysUntilExam, overrides = {}) {
  return buildSettings({ examDate: addLocalDays('2027-01-10', daysUntilExam), ...overrides });
}

function getPlan(settings, progress = buildProgress()) {
  return getDailyPlan(progress, questionBank, settings, NOW);
}

function getSessionIds(action, progress, settings, now) {
  if (action.kind === 'review') {
    const { dueIds, newIds } = getReviewQueue(progress, questionBank, settings.newPerDay, now);
    return [...dueIds, ...newIds];
  }
  const ids = getExamPracticeIds(progress, questionBank, settings, now);
  expect(ids).toHaveLength(action.questionCount);
  return ids;
}

/** Takes Home's action until it is `done`, on each of `dayCount` days, with 70% correct answers. */
function followPlan(settings, dayCount) {
  const random = createSeededRandom();
  let progress = buildProgress();
  for (let now = NOW; now < NOW + dayCount * DAY_MS; now += DAY_MS) {
    let { action } = getDailyPlan(progress, questionBank, settings, now);
    while (action.kind !== 'done') {
      const source = action.kind === 'review' ? 'review' : 'drill';
      for (const id of getSessionIds(action, progress, settings, now)) {
        progress = addAnswer(progress, id, { correct: random() < 0.7, source, answeredAt: now });
      }
      ({ action } = getDailyPlan(progress, questionBank, settings, now));
    }
  }
  return progress;
}

function countUnseenOnExamDate(settings, daysUntilExam) {
  return getUnseenIds(followPlan(settings, daysUntilExam), questionBank).length;
}

function buildCardsStudiedToday(count) {
  return questionBank.questions
    .slice(-count)
    .map(({ id }) => buildReviewCard({ questionId: id, lastReview: NOW, due: NOW + DAY_MS }));
}

describe('getDailyPlan without an exam date', () => {
  it('recommends the review with 10 new questions on a fresh install', () => {
    expect(getPlan(buildSettings())).toEqual({
      action: { kind: 'review', dueCount: 0, newCount: 10 },
      estimatedMinutes: 8,
      examDateState: 'none',
      daysUntilExam: null,
      paceWarning: null,
    });
  });

  it('recommends due reviews even after the daily goal is met', () => {
    const progress = buildProgress({
      cards: [buildReviewCard(), ...buildCardsStudiedToday(50)],
    });
    expect(getPlan(buildSettings({ newPerDay: 0 }), progress).action).toEqual({
      kind: 'review',
      dueCount: 1,
      newCount: 0,
    });
  });

  it('is done when nothing is due and no new question is allowed', () => {
    expect(getPlan(buildSettings({ newPerDay: 0 }))).toMatchObject({
      action: { kind: 'done' },
      estimatedMinutes: 0,
    });
  });

  it('gives a past exam date no effect', () => {
    expect(getPlan(buildExamSettings(-1))).toEqual({
      ...getPlan(buildSettings()),
      examDateState: 'past',
    });
  });
});

describe('getDailyPlan with an exam date', () => {
  it('recommends exam-day practice of the size of the daily goal', () => {
    expect(getPlan(buildExamSettings(30))).toEqual({
      action: { kind: 'examPractice', questionCount: 20 },
      estimatedMinutes: 15,
      examDateState: 'upcoming',
      daysUntilExam: 30,
      paceWarning: null,
    });
  });

  it.each([
    [62, 20, 'examPractice'],
    [63, 20, 'review'],
    [120, 10, 'examPractice'],
    [30, 100, 'examPractice'],
    [31, 100, 'review'],
  ])('%i days ahead with a goal of %i recommends %s', (daysUntilExam, dailyGoal, kind) => {
    expect(getPlan(buildExamSettings(daysUntilExam, { dailyGoal })).action.kind).toBe(kind);
  });

  it('is done once the daily goal is met', () => {
    const progress = buildProgress({ cards: buildCardsStudiedToday(20) });
    expect(getPlan(buildExamSettings(30), progress).action).toEqual({ kind: 'done' });
  });

  it('recommends practice without a pace warning on the exam date', () => {
    expect(getPlan(buildExamSettings(0))).toMatchObject({
      action: { kind: 'examPractice', questionCount: 20 },
      examDateState: 'today',
      paceWarning: null,
    });
  });

  it('leaves exactly the questions unseen that its pace warning reports', () => {
    const paces = fc.record({
      newPerDay: fc.integer({ min: 0, max: 50 }),
      dailyGoal: fc.integer({ min: 5, max: 60 }),
    });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 20 }), paces, (daysUntilExam, pace) => {
        const settings = buildExamSettings(daysUntilExam, pace);
        expect(countUnseenOnExamDate(settings, daysUntilExam)).toBe(
          getPlan(settings).paceWarning?.uncoveredCount ?? 0,
        );
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('covers every question at the lowest sufficient pace across the switch to practice', () => {
    expect(countUnseenOnExamDate(buildExamSettings(78, { newPerDay: 2 }), 78)).toBe(0);
  });
});

describe('getDailyPlan with an exam in 10 days, 155 unseen questions and a new limit of 10', () => {
  function buildFixedSettings() {
    return buildExamSettings(10, getPlan(buildExamSettings(10)).paceWarning.fix);
  }

  it('warns that 55 questions stay unseen and offers a limit of 16', () => {
    expect(getPlan(buildExamSettings(10)).paceWarning).toEqual({
      currentPace: 10,
      uncoveredCount: 55,
      fix: { newPerDay: 16, dailyGoal: 20 },
      uncoveredCountAfterFix: 0,
    });
  });

  it('no longer warns once the fix is saved', () => {
    expect(getPlan(buildFixedSettings()).paceWarning).toBeNull();
  });

  it('covers every question before the exam once the fix is saved', () => {
    expect(countUnseenOnExamDate(buildFixedSettings(), 10)).toBe(0);
  });
});
