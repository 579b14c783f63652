import * as v from 'valibot';

import type { FieldPath, FieldProblem } from '../problem';

type ClosedObjectSchema<Entries extends v.ObjectEntries> = v.ObjectWithRestSchema<
  Entries,
  v.NeverSchema<string>,
  v.ErrorMessage<v.ObjectWithRestIssue>
>;

/** Like `v.strictObject`, but reports every unknown field instead of the first. */
export function createClosedObject<Entries extends v.ObjectEntries>(
  entries: Entries,
): ClosedObjectSchema<Entries> {
  const fieldNames = Object.keys(entries).join(', ');
  return v.objectWithRest(
    entries,
    v.never(`unknown field; expected one of ${fieldNames}`),
    issue =>
      issue.input === undefined
        ? 'missing field'
        : `expected an object with ${fieldNames}; received ${issue.received}`,
  );
}

function createPathItem(key: string | number): v.UnknownPathItem {
  return { type: 'unknown', origin: 'value', input: undefined, key, value: undefined };
}

/** Adapts a rule that spans several fields to a pipeline action. It runs on well-typed input. */
export function createRule<Input>(
  findProblems: (input: Input) => FieldProblem[],
): v.RawCheckAction<Input> {
  return v.rawCheck(({ dataset, addIssue }) => {
    const problems = dataset.typed ? findProblems(dataset.value) : [];
    for (const { fieldPath, message } of problems) {
      const [firstItem, ...otherItems] = fieldPath.map(createPathItem);
      addIssue({ message, path: firstItem && [firstItem, ...otherItems] });
    }
  });
}

export interface ValidationResult<Output> {
  /** Set whenever the input has the right types, even if it breaks a rule. */
  output?: Output;
  problems: FieldProblem[];
}

export function validateInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): ValidationResult<Output> {
  const result = v.safeParse(schema, input);
  return {
    output: result.typed ? result.output : undefined,
    problems: (result.issues ?? []).map(issue => ({
      fieldPath: (issue.path ?? []).map(item => item.key) as FieldPath,
      message: issue.message,
    })),
  };
}

/** Reports each of `values` that repeats an earlier one, at the path that `getPath` returns. */
export function findDuplicates(
  values: string[],
  getPath: (index: number) => FieldPath,
): FieldProblem[] {
  return values.flatMap((value, index) => {
    const firstIndex = values.indexOf(value);
    return firstIndex === index
      ? []
      : [{ fieldPath: getPath(index), message: `duplicate of index ${firstIndex}: "${value}"` }];
  });
}
