import { addTopicAnswers, buildProgress, buildResults } from '../../../test/builders';
import { questionBank } from '../../content';
import { getPercentBand, getTopicAccuracy, getWeakTopics } from './accuracy';

function getAccuracy(results) {
  const progress = addTopicAnswers(buildProgress(), 'sql', results);
  return getTopicAccuracy(progress, questionBank.getTopic('sql'));
}

describe('getPercentBand', () => {
  it.each([
    [49, 'red'],
    [50, 'orange'],
    [69, 'orange'],
    [70, 'yellow'],
    [84, 'yellow'],
    [85, 'green'],
  ])('puts %d percent in %s', (percent, expected) => {
    expect(getPercentBand(percent)).toBe(expected);
  });
});

describe('getTopicAccuracy', () => {
  it('is grey with no percentage before the first attempt', () => {
    expect(getAccuracy([])).toMatchObject({ attemptCount: 0, percent: null, band: 'grey' });
  });

  it('stays grey until the third attempt', () => {
    expect([2, 3].map(count => getAccuracy(buildResults(count, 0)).band)).toEqual([
      'grey',
      'green',
    ]);
  });

  it('is red at 2 correct of 5', () => {
    expect(getAccuracy(buildResults(2, 3))).toMatchObject({ percent: 40, band: 'red' });
  });

  it('classifies the rounded percentage, so 11 of 13 (84.6%) is green', () => {
    expect(getAccuracy(buildResults(11, 2))).toMatchObject({ percent: 85, band: 'green' });
  });

  it('scores the last 20 attempts and counts all of them', () => {
    expect(getAccuracy(buildResults(15, 15))).toMatchObject({ attemptCount: 30, percent: 25 });
  });
});

describe('getWeakTopics', () => {
  it('returns the red and orange topics only', () => {
    const progress = Object.entries({
      probability: buildResults(0, 3),
      sql: buildResults(2, 1),
      security: buildResults(3, 1),
      governance: buildResults(0, 2),
    }).reduce((updated, entry) => addTopicAnswers(updated, ...entry), buildProgress());
    expect(getWeakTopics(progress, questionBank).map(({ id }) => id)).toEqual([
      'probability',
      'sql',
    ]);
  });
});
