import * as v from 'valibot';

import { createClosedObject } from './validation';

export const idSchema = v.pipe(
  v.string(),
  v.regex(
    /^[a-z0-9]+(-[a-z0-9]+)*$/,
    issue => `expected lowercase letters, digits and hyphens; received ${issue.received}`,
  ),
);

export const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const textSchema = v.pipe(
  v.string(),
  v.regex(/\S/, 'empty text'),
  // The app matches phrases by code point, so a decomposed で would not match.
  v.check(text => text === text.normalize('NFC'), 'decomposed characters; expected Unicode NFC'),
);

export const localizedTextSchema = createClosedObject({ ja: textSchema, en: textSchema });

/** Sentences, which cannot read the same in both languages as a number or an identifier can. */
export const sentenceSchema = v.pipe(
  localizedTextSchema,
  v.check(text => text.ja !== text.en, 'missing translation; ja and en are identical'),
);
