/** Signing in and out. */
import { defineRoute } from '../http/defineRoute.js';
import {
  authMethodsSchema,
  phoneCodeInputSchema,
  phoneInputSchema,
  sentCodeSchema,
  sessionTokenSchema,
} from '../schemas/auth.js';
import { getAuthMethods } from '../services/auth/methods.js';
import { sendPhoneCode, signInWithPhoneCode } from '../services/auth/phoneCodes.js';
import { revokeSession } from '../services/auth/sessions.js';

export const authRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/auth/methods',
      operationId: 'getAuthMethods',
      summary: 'List the sign-in methods that this server has configured',
      access: 'public',
      response: authMethodsSchema,
    },
    (context) => getAuthMethods(context),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/phone/start',
      operationId: 'sendPhoneCode',
      summary: 'Send a 6-digit code by SMS',
      access: 'public',
      body: phoneInputSchema,
      response: sentCodeSchema,
    },
    (context, { body }) => sendPhoneCode(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/phone/verify',
      operationId: 'signInWithPhoneCode',
      summary: 'Exchange a code for a session',
      access: 'public',
      body: phoneCodeInputSchema,
      response: sessionTokenSchema,
    },
    (context, { body }) => signInWithPhoneCode(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/logout',
      operationId: 'logOut',
      summary: 'Revoke the current session',
      access: 'account',
    },
    (context) => revokeSession(context),
  ),
];
