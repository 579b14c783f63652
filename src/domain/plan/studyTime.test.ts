import { estimateMinutes } from './studyTime';

function buildLogs(count, elapsedMs, source = 'review') {
  return Array.from({ length: count }, () => ({ source, elapsedMs }));
}

describe('estimateMinutes', () => {
  it.each([
    ['assumes 45 seconds a question without history', [], 15],
    ['keeps the default below five answers', buildLogs(4, 1_000), 15],
    ['adds 15 seconds of reading to the answer time', buildLogs(5, 15_000), 10],
    ['ignores one outlier', [...buildLogs(9, 15_000), ...buildLogs(1, 3_600_000)], 10],
    ['ignores mock exam logs', [...buildLogs(5, 15_000), ...buildLogs(50, 70_000, 'mock')], 10],
    ['uses only the latest 50 answers', [...buildLogs(100, 90_000), ...buildLogs(50, 15_000)], 10],
    ['caps the answer time at three minutes', buildLogs(5, 3_600_000), 65],
  ])('%s', (_title, recentLogs, expectedMinutes) => {
    expect(estimateMinutes({ recentLogs }, 20)).toBe(expectedMinutes);
  });

  it('rounds one question up to a minute', () => {
    expect(estimateMinutes({ recentLogs: [] }, 1)).toBe(1);
  });
});
