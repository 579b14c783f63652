import { runInNewContext } from 'node:vm';

import { extractNumbers, getFigure, getKeyText, getStem } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

/** Runs `pseudocode`, which has 1-based indexes and inclusive loops, and returns what it prints. */
function runPseudocode(pseudocode: string): number[] {
  const script = pseudocode
    .replace(/(\w)\[(\w+)\]/g, '$1[$2 - 1]')
    .replace(/for (\w+) from (\w+) to (\w+)/g, 'for (let $1 = $2; $1 <= $3; $1++) {')
    .replace(/if (.+) then/g, 'if ($1) {')
    .replace(/else/g, '} else {')
    .replace(/end (if|for)/g, '}')
    .replace(/print (.+)/g, 'output.push($1)');
  const output: number[] = [];
  runInNewContext(script, { output });
  return output;
}

describe.each(LANGUAGES)('programming answer keys (%s)', language => {
  test('programming-01: the key gives the value that the pseudocode prints', () => {
    const output = runPseudocode(getFigure('programming-01', 'code').code);

    expect(extractNumbers(getKeyText('programming-01', language))).toEqual(output);
  });

  test('programming-05: the key scales the time by the square of the row count', () => {
    const [rowCount, seconds, largerRowCount] = extractNumbers(getStem('programming-05', language));

    expect(extractNumbers(getKeyText('programming-05', language))).toEqual([
      (seconds * largerRowCount ** 2) / rowCount ** 2,
    ]);
  });
});
