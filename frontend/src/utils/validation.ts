/** The server's input limits, and form schemas that report them before a request is sent. */

import * as v from 'valibot';

import { MAX_DECIMAL, NUMBER_TOO_LARGE_MESSAGE } from './decimal';

export const MAX_NAME_LENGTH = 120;
const MAX_TEXT_LENGTH = 10_000;

type TextSchema = v.GenericSchema<string>;

export function createOptionalTextSchema(maxLength = MAX_TEXT_LENGTH): TextSchema {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxCodePoints(maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer.`),
  );
}

const LONG_TEXT_SCHEMA = createOptionalTextSchema();

/** Returns the message for a `text` longer than `MAX_TEXT_LENGTH`, else undefined. */
export function getTextLengthError(text: string): string | undefined {
  return v.safeParse(LONG_TEXT_SCHEMA, text).issues?.[0].message;
}

export function createRequiredTextSchema(
  emptyMessage: string,
  maxLength = MAX_TEXT_LENGTH,
): TextSchema {
  return v.pipe(createOptionalTextSchema(maxLength), v.nonEmpty(emptyMessage));
}

export function createNameSchema(emptyMessage = 'Enter a name.'): TextSchema {
  return createRequiredTextSchema(emptyMessage, MAX_NAME_LENGTH);
}

export const DECIMAL_SCHEMA = v.pipe(
  v.number('Enter a number.'),
  v.check((value) => Math.abs(value) <= MAX_DECIMAL, NUMBER_TOO_LARGE_MESSAGE),
);

/** For a field that is null while blank. */
export const REQUIRED_DECIMAL_SCHEMA = v.pipe(v.nullable(DECIMAL_SCHEMA), DECIMAL_SCHEMA);
