import { tokenizeCode } from './codeTokens';

it.each([
  ['sql', "SELECT COUNT(*), order_id from t WHERE a = 'IN'", ['SELECT', 'from', 'WHERE']],
  ['pseudocode', 'for i from 1 to total', ['for', 'from', 'to']],
  ['text', 'SELECT if', []],
])('finds the keywords of %s outside strings and identifiers', (language, code, expected) => {
  const tokens = tokenizeCode({ type: 'code', language, code });
  expect(tokens.filter(token => token.isKeyword).map(token => token.text)).toEqual(expected);
});

it('keeps indentation, blank lines and an unclosed quote', () => {
  const code = "if a\n\n    print 'b\n";
  const tokens = tokenizeCode({ type: 'code', language: 'pseudocode', code });
  expect(tokens.map(token => token.text).join('')).toBe(code);
});
