import { extractNumbers, getChoiceTexts, getFigure, getKeyText } from '../../../test/answerKeys';
import { runQuery } from '../../../test/sqlQuestions';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('data-processing answer keys (%s)', language => {
  test('data-processing-01: the key is the only string that matches the regular expression', () => {
    const questionId = 'data-processing-01';
    const pattern = new RegExp(getFigure(questionId, 'code').code);

    const matchingChoices = getChoiceTexts(questionId, language).filter(choice =>
      pattern.test(choice),
    );

    expect(matchingChoices).toEqual([getKeyText(questionId, language)]);
  });

  test.each(['data-processing-02', 'data-processing-03'])(
    '%s: the key gives the row count of the query',
    async questionId => {
      const { rows } = await runQuery(questionId, language, getFigure(questionId, 'code').code);

      expect(extractNumbers(getKeyText(questionId, language))).toEqual([rows.length]);
    },
  );
});
