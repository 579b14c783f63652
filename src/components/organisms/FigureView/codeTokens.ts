import type { CodeFigure } from '../../../domain/questions/figure';

export interface CodeToken {
  text: string;
  isKeyword: boolean;
}

const KEYWORDS: Record<CodeFigure['language'], string[]> = {
  sql: `ALL AND AS ASC BETWEEN BY CASE CREATE CROSS DELETE DESC DISTINCT DROP ELSE END EXCEPT EXISTS
    FROM FULL GROUP HAVING IN INNER INSERT INTERSECT INTO IS JOIN LEFT LIKE LIMIT NOT NULL ON OR ORDER
    OUTER OVER PARTITION RIGHT SELECT SET TABLE THEN UNION UPDATE VALUES WHEN WHERE WITH`.split(
    /\s+/,
  ),
  pseudocode:
    'AND DO EACH ELSE END FOR FROM FUNCTION IF IN NOT OR PRINT RETURN THEN TO WHILE'.split(' '),
  text: [],
};

/** A quoted string, which is one token so that no word inside it is a keyword, or a word. */
const TOKEN_PATTERN = /('[^'\n]*'|"[^"\n]*"|\w+)/;

export function tokenizeCode({ code, language }: CodeFigure): CodeToken[] {
  return code
    .split(TOKEN_PATTERN)
    .filter(text => text !== '')
    .map(text => ({ text, isKeyword: KEYWORDS[language].includes(text.toUpperCase()) }));
}
