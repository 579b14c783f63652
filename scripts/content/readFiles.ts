import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';

import { getLocation, parse, type ParseError, printParseErrorCode } from 'jsonc-parser';
import lowerCase from 'lodash/lowerCase';

import type { FieldProblem } from './problem';

export interface ReadResult<Value> {
  value: Value;
  /** When set, `value` holds only what could be recovered. */
  problem?: FieldProblem;
}

/** Reads a UTF-8 file, without its BOM. */
export function readTextFile(filePath: string): ReadResult<string> {
  if (!existsSync(filePath)) {
    return { value: '', problem: { fieldPath: [], message: 'file not found' } };
  }
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes)) {
    return { value: '', problem: { fieldPath: [], message: 'invalid encoding; save as UTF-8' } };
  }
  return { value: new TextDecoder().decode(bytes) };
}

/** Reads strict JSON. Unlike `JSON.parse`, the parser locates a syntax error within the value. */
export function readJsonFile(filePath: string): ReadResult<unknown> {
  const { value: text, problem } = readTextFile(filePath);
  if (problem !== undefined) {
    return { value: undefined, problem };
  }

  const errors: ParseError[] = [];
  const value: unknown = parse(text, errors, { disallowComments: true });
  const [firstError] = errors;
  if (firstError === undefined) {
    return { value };
  }
  const lineNumber = text.slice(0, firstError.offset).split('\n').length;
  const cause = lowerCase(printParseErrorCode(firstError.error));
  return {
    value,
    problem: {
      fieldPath: getLocation(text, firstError.offset).path.filter(key => key !== ''),
      message: `invalid JSON at line ${lineNumber}: ${cause}`,
    },
  };
}
