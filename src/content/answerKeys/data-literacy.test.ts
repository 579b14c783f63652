import { extractNumbers, getKeyText, getStem, getTable } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

/** Returns the team with the higher win rate in a row of "won / pursued" cells. */
function getLeadingTeam(row: string[]) {
  const [wonA, pursuedA, wonB, pursuedB] = row.flatMap(extractNumbers);
  return wonA / pursuedA > wonB / pursuedB ? 'A' : 'B';
}

describe.each(LANGUAGES)('data-literacy answer keys (%s)', language => {
  test('data-literacy-01: the key is the ratio of the defect rates of the plants it names', () => {
    const id = 'data-literacy-01';
    const keyText = getKeyText(id, language);
    const defectRates = new Map(
      getTable(id, language).rows.map(row => {
        const [outputCount, defectCount] = row.flatMap(extractNumbers);
        return [row[0], defectCount / outputCount];
      }),
    );
    const [comparedRate, baseRate] = (keyText.match(/[A-C]/g) ?? []).map(plant =>
      defectRates.get(plant),
    );

    expect(extractNumbers(keyText)).toEqual([expect.closeTo(comparedRate / baseRate)]);
  });

  test('data-literacy-02: the key is the decrease divided by the previous rate', () => {
    const id = 'data-literacy-02';
    const [previousRate, currentRate] = extractNumbers(getStem(id, language));

    expect(extractNumbers(getKeyText(id, language))).toEqual([
      expect.closeTo(((previousRate - currentRate) / previousRate) * 100),
    ]);
  });

  test('data-literacy-03: the key names the leader of both subgroups, then of the total', () => {
    const id = 'data-literacy-03';
    const [subgroupLeader, totalLeader] = getKeyText(id, language).match(/[AB]/g) ?? [];

    expect(getTable(id, language).rows.map(getLeadingTeam)).toEqual([
      subgroupLeader,
      subgroupLeader,
      totalLeader,
    ]);
  });

  test('data-literacy-03: the total row is the sum of the subgroup rows', () => {
    const [newCounts = [], existingCounts = [], totalCounts] = getTable(
      'data-literacy-03',
      language,
    ).rows.map(row => row.flatMap(extractNumbers));

    expect(totalCounts).toEqual(newCounts.map((count, index) => count + existingCounts[index]));
  });
});
