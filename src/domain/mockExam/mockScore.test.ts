import { getMockScore } from './mockScore';

it.each([
  [0, { percent: 0, isPassed: false, pointGap: -80, questionGap: -40 }],
  [39, { percent: 78, isPassed: false, pointGap: -2, questionGap: -1 }],
  [40, { percent: 80, isPassed: true, pointGap: 0, questionGap: 0 }],
  [50, { percent: 100, isPassed: true, pointGap: 20, questionGap: 10 }],
])('scores %i of 50 correct', (correctCount, expected) => {
  expect(getMockScore({ correctCount, questionCount: 50 })).toMatchObject(expected);
});

it('does not round a failing 39 of 49 up to the pass line', () => {
  expect(getMockScore({ correctCount: 39, questionCount: 49 })).toMatchObject({
    percent: 79,
    isPassed: false,
    questionGap: -1,
  });
});
