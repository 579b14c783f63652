import attempt from 'lodash/attempt';
import isEqual from 'lodash/isEqual';

import { getChoiceTexts, getFigure, getKeyText } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('data-collection answer keys (%s)', language => {
  test('data-collection-04: the key is the only JSON that parses to the CSV data', () => {
    const questionId = 'data-collection-04';
    const [, ...rows] = getFigure(questionId, 'code')
      .code.split('\n')
      .map(line => line.split(','));
    const expected = { id: Number(rows[0][0]), tags: rows.map(([, tag]) => tag) };

    const matchingChoices = getChoiceTexts(questionId, language).filter(choice =>
      isEqual(attempt(JSON.parse, choice), expected),
    );

    expect(matchingChoices).toEqual([getKeyText(questionId, language)]);
  });
});
