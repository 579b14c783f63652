import {
  extractNumbers,
  getChoiceTexts,
  getFigure,
  getKeyText,
  getTable,
} from '../../../test/answerKeys';
import { runQuery } from '../../../test/sqlQuestions';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('sql answer keys (%s)', language => {
  const runFigureQuery = (questionId: string) =>
    runQuery(questionId, language, getFigure(questionId, 'code').code);

  test.each(['sql-02', 'sql-03'])(
    '%s: the key lists the values that the query returns',
    async questionId => {
      const { rows } = await runFigureQuery(questionId);

      expect(getKeyText(questionId, language).split(', ')).toEqual(rows.flat().sort());
    },
  );

  test('sql-04: the key gives the count and mean that the query returns', async () => {
    const { columns, rows } = await runFigureQuery('sql-04');
    const key = getKeyText('sql-04', language);

    expect(key.match(/[a-z]+/g)).toEqual(columns);
    expect([extractNumbers(key)]).toEqual(rows);
  });

  test('sql-05: the key is the only clause that returns exactly the users without orders', async () => {
    const orderUserIds = getTable('sql-05', language, 1).rows.map(([, userId]) => userId);
    const expectedNames = getTable('sql-05', language, 0)
      .rows.filter(([id]) => !orderUserIds.includes(id))
      .map(([, name]) => name);

    const matchingChoices = [];
    for (const choice of getChoiceTexts('sql-05', language)) {
      const query = getFigure('sql-05', 'code').code.replace('[ ? ]', choice);
      const { rows } = await runQuery('sql-05', language, query);
      if (rows.join() === expectedNames.join()) {
        matchingChoices.push(choice);
      }
    }

    expect(matchingChoices).toEqual([getKeyText('sql-05', language)]);
  });

  test('sql-06: the key shows the pivot table that the query returns', async () => {
    const { columns, rows } = await runFigureQuery('sql-06');
    const keyCells = getKeyText('sql-06', language)
      .split('\n')
      .map(line => line.split(/ +/));

    expect(keyCells).toEqual([columns, ...rows.map(row => row.map(String))]);
  });
});
