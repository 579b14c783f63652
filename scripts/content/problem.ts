export type FieldPath = (string | number)[];

/** A problem inside one JSON value. `fieldPath` starts at the root of that value. */
export interface FieldProblem {
  fieldPath: FieldPath;
  message: string;
}

export interface Problem {
  file: string;
  /** The question's id, or its index in the file when it has no id. */
  question?: string;
  fieldPath?: FieldPath;
  message: string;
}

function formatFieldPath(fieldPath: FieldPath): string {
  return fieldPath
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .replace(/^\./, '');
}

/** Formats `problem` as `file: question: field: message`, without the parts that it lacks. */
export function formatProblem({ file, question, fieldPath = [], message }: Problem): string {
  return [file, question, formatFieldPath(fieldPath), message].filter(Boolean).join(': ');
}
