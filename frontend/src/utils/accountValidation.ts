/** Form schemas of phone numbers, email addresses and a workspace's details. */
import * as v from 'valibot';

import { createNameSchema, createRequiredTextSchema } from './validation';

/** The server knows each country's numbering plan, and decides whether a number is possible. */
export const PHONE_SCHEMA = createRequiredTextSchema('Enter a phone number.', 40);

export const EMAIL_SCHEMA = v.pipe(
  createRequiredTextSchema('Enter an email address.', 254),
  // `v.email` refuses an apostrophe, as in o'neil@example.com.
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an address like name@example.com.'),
);

export const WORKSPACE_CONTACT_SCHEMA = v.object({
  name: createNameSchema('Enter a name for the workspace.'),
  contactEmail: EMAIL_SCHEMA,
  contactPhone: PHONE_SCHEMA,
});
