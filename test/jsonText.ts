import set from 'lodash/set';

/** Returns the JSON `text` with `value` at `fieldPath`, such as `cards.sql-01.due`. */
export function setJsonField(text: string, fieldPath: string, value: unknown) {
  return JSON.stringify(set(JSON.parse(text), fieldPath, value));
}
