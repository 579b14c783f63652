import { getPaceWarning } from './pace';

const DEFAULT_PACE = { newPerDay: 10, dailyGoal: 20 };

function buildWorkload(overrides = {}) {
  return {
    daysUntilExam: 10,
    unseenCount: 155,
    answeredTodayCount: 0,
    introducedTodayCount: 0,
    ...overrides,
  };
}

describe('getPaceWarning', () => {
  it('does not warn when the pace covers the last question on the day before the exam', () => {
    expect(getPaceWarning(DEFAULT_PACE, buildWorkload({ unseenCount: 100 }))).toBeNull();
  });

  it('warns about a single uncovered question', () => {
    expect(getPaceWarning(DEFAULT_PACE, buildWorkload({ unseenCount: 101 }))).toEqual({
      currentPace: 10,
      uncoveredCount: 1,
      fix: { newPerDay: 11, dailyGoal: 20 },
      uncoveredCountAfterFix: 0,
    });
  });

  it('raises the daily goal too when it is below the required pace', () => {
    expect(getPaceWarning(DEFAULT_PACE, buildWorkload({ daysUntilExam: 5 })).fix).toEqual({
      newPerDay: 31,
      dailyGoal: 31,
    });
  });

  it('raises only the daily goal when the new limit is high enough', () => {
    expect(getPaceWarning({ newPerDay: 40, dailyGoal: 5 }, buildWorkload())).toMatchObject({
      currentPace: 5,
      fix: { newPerDay: 40, dailyGoal: 16 },
    });
  });

  it('counts every unseen question as uncovered at a new limit of 0', () => {
    expect(getPaceWarning({ newPerDay: 0, dailyGoal: 20 }, buildWorkload()).uncoveredCount).toBe(
      155,
    );
  });

  it("keeps the uncovered count after today's new questions are answered", () => {
    const workload = buildWorkload({
      unseenCount: 145,
      answeredTodayCount: 10,
      introducedTodayCount: 10,
    });
    expect(getPaceWarning(DEFAULT_PACE, workload).uncoveredCount).toBe(55);
  });

  it("raises the daily goal when today's answers went to other questions", () => {
    const workload = buildWorkload({ daysUntilExam: 1, unseenCount: 8, answeredTodayCount: 50 });
    expect(getPaceWarning(DEFAULT_PACE, workload).fix).toEqual({ newPerDay: 10, dailyGoal: 58 });
  });

  it('reports what even the highest new limit leaves uncovered', () => {
    expect(getPaceWarning(DEFAULT_PACE, buildWorkload({ daysUntilExam: 2 }))).toEqual({
      currentPace: 10,
      uncoveredCount: 135,
      fix: { newPerDay: 50, dailyGoal: 50 },
      uncoveredCountAfterFix: 55,
    });
  });

  it('offers no fix when no higher setting helps', () => {
    const warning = getPaceWarning(
      { newPerDay: 50, dailyGoal: 50 },
      buildWorkload({ daysUntilExam: 2 }),
    );
    expect(warning).toMatchObject({ uncoveredCount: 55, fix: null });
  });

  it('does not warn on the exam date', () => {
    expect(getPaceWarning(DEFAULT_PACE, buildWorkload({ daysUntilExam: 0 }))).toBeNull();
  });
});
