/** Schemas of the sign-in methods. */
import { z } from 'zod';

import { createTextSchema } from './common.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** As typed. `normalizePhone` converts it to E.164. */
export const phoneSchema = createTextSchema(1, 40);

export const regionSchema = z
  .string()
  .length(2)
  .toUpperCase()
  .optional()
  .meta({ description: 'The ISO 3166-1 country of a phone number without a country code.' });

export const authMethodsSchema = z
  .object({ phone: z.boolean(), email: z.boolean(), google: z.boolean() })
  .meta({ id: 'AuthMethods' });

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });

export const phoneInputSchema = z
  .object({ phone: phoneSchema, region: regionSchema })
  .meta({ id: 'PhoneInput' });

export const sentCodeSchema = z
  .object({ phone: z.string().meta({ description: 'The recipient, in E.164 format.' }) })
  .meta({ id: 'SentCode' });

export const phoneCodeInputSchema = phoneInputSchema
  .extend({
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'code must be 6 digits'),
  })
  .meta({ id: 'PhoneCodeInput' });

export type AuthMethods = z.output<typeof authMethodsSchema>;
export type SessionToken = z.output<typeof sessionTokenSchema>;
export type PhoneInput = z.output<typeof phoneInputSchema>;
export type PhoneCodeInput = z.output<typeof phoneCodeInputSchema>;
