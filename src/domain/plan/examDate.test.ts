import { NOW } from '../../../test/builders';
import { parseLocalTime, setTimeZone } from '../../../test/time';
import { getExamCountdown } from './examDate';

describe('getExamCountdown', () => {
  it.each([
    [null, 'none', null],
    ['2027-01-09', 'past', null],
    ['2027-01-10', 'today', 0],
    ['2027-01-11', 'upcoming', 1],
  ])('reads the date %s as %s on January 10', (examDate, examDateState, daysUntilExam) => {
    expect(getExamCountdown(examDate, NOW)).toEqual({ examDateState, daysUntilExam });
  });

  it('counts local calendar days across a daylight saving change', () => {
    setTimeZone('America/New_York');
    const now = parseLocalTime('2027-03-13 23:50');
    expect(getExamCountdown('2027-03-15', now).daysUntilExam).toBe(2);
  });
});
