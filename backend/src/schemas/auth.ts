/** Schemas of the sign-in methods. */
import { z } from 'zod';

import { createTextSchema } from './common.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** As typed. `normalizePhone` converts it to E.164. */
export const phoneSchema = createTextSchema(1, 40);

export const formattedPhoneSchema = z
  .string()
  .meta({ description: 'The phone number with its digits grouped, for display.' });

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
  .object({
    phone: z.string().meta({ description: 'The recipient, in E.164 format.' }),
    formattedPhone: formattedPhoneSchema,
  })
  .meta({ id: 'SentCode' });

export const phoneCodeInputSchema = phoneInputSchema
  .extend({
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'code must be 6 digits'),
  })
  .meta({ id: 'PhoneCodeInput' });

export const emailInputSchema = z.object({ email: emailSchema }).meta({ id: 'EmailInput' });

export const signInLinkInputSchema = emailInputSchema
  .extend({
    action: z.enum(['sign-in', 'reset-password']).default('sign-in').meta({
      description: 'Both sign in. After reset-password the app asks for a new password.',
    }),
  })
  .meta({ id: 'SignInLinkInput' });

export const linkTokenInputSchema = z
  .object({ token: createTextSchema(1, 200) })
  .meta({ id: 'LinkTokenInput' });

export const emailLinkQuerySchema = z.object({
  action: z
    .enum(['sign-in', 'reset-password', 'confirm-email'])
    .meta({ id: 'EmailLinkAction' })
    .default('sign-in'),
  token: z.string().regex(/^[0-9a-f]{1,200}$/, 'token must be hexadecimal'),
});

/** Not trimmed. Normalized, so that every keyboard's spelling of a character matches. */
export const passwordSchema = z.string().normalize('NFKC').min(1).max(200);

export const passwordSignInSchema = emailInputSchema
  .extend({ password: passwordSchema })
  .meta({ id: 'PasswordSignInInput' });

export const googleSignInSchema = z
  .object({ idToken: z.string().min(1).max(10_000) })
  .meta({ id: 'GoogleSignInInput' });

export type EmailLinkQuery = z.output<typeof emailLinkQuerySchema>;
export type PasswordSignInInput = z.output<typeof passwordSignInSchema>;
export type AuthMethods = z.output<typeof authMethodsSchema>;
export type SessionToken = z.output<typeof sessionTokenSchema>;
export type SentCode = z.output<typeof sentCodeSchema>;
export type PhoneInput = z.output<typeof phoneInputSchema>;
export type PhoneCodeInput = z.output<typeof phoneCodeInputSchema>;
