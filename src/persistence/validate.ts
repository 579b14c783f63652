import * as v from 'valibot';

/** Returns the validated `value`, or throws `createError` with the path of the first issue. */
export function validateValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  createError: (detail: string) => Error,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  throw createError(`${v.getDotPath(issue) ?? '(root)'}: ${issue.message}`);
}
