import { extendStreak, getActiveStreakLength } from './streak';

function buildStreak(lastCompletedDate, best = 4) {
  return { current: 4, best, lastCompletedDate };
}

describe('extendStreak', () => {
  it('starts at 1 on the first completion', () => {
    expect(extendStreak({ current: 0, best: 0, lastCompletedDate: null }, '2027-01-10')).toEqual({
      current: 1,
      best: 1,
      lastCompletedDate: '2027-01-10',
    });
  });

  it('raises the streak and the best streak on the next day', () => {
    expect(extendStreak(buildStreak('2027-01-09'), '2027-01-10')).toMatchObject({
      current: 5,
      best: 5,
    });
  });

  it('keeps a higher best streak', () => {
    expect(extendStreak(buildStreak('2027-01-09', 9), '2027-01-10').best).toBe(9);
  });

  it.each(['2027-01-08', '2027-01-07'])('restarts at 1 on January 10 after %s', lastDate => {
    expect(extendStreak(buildStreak(lastDate), '2027-01-10')).toMatchObject({
      current: 1,
      best: 4,
    });
  });

  it.each(['2027-01-10', '2027-01-11'])('does not count January 10 again after %s', lastDate => {
    expect(extendStreak(buildStreak(lastDate), '2027-01-10')).toEqual(buildStreak(lastDate));
  });

  it('replaces an invalid future date and keeps the best streak', () => {
    expect(extendStreak(buildStreak('2028-01-10'), '2027-01-10')).toEqual({
      current: 1,
      best: 4,
      lastCompletedDate: '2027-01-10',
    });
  });
});

describe('getActiveStreakLength', () => {
  it.each([
    ['2027-01-08', 0],
    ['2027-01-09', 4],
    ['2027-01-10', 4],
    ['2027-01-11', 4],
    ['2028-01-10', 0],
  ])('on January 10, after a completion on %s, is %d', (lastDate, expected) => {
    expect(getActiveStreakLength(buildStreak(lastDate), '2027-01-10')).toBe(expected);
  });
});
