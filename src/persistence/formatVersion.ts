import * as v from 'valibot';

/** Shared by stored progress and backups. docs/storage.md describes how to raise it. */
export const FORMAT_VERSION = 1;

const newerFormatSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
});

export function isNewerFormat(value: unknown): boolean {
  return v.is(newerFormatSchema, value);
}
