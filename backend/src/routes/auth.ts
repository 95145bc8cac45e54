/** Signing in and out. */
import { defineRoute } from '../http/defineRoute.js';
import {
  authMethodsSchema,
  emailLinkQuerySchema,
  googleSignInSchema,
  linkTokenInputSchema,
  passwordSignInSchema,
  phoneCodeInputSchema,
  phoneInputSchema,
  sentCodeSchema,
  sessionTokenSchema,
  signInLinkInputSchema,
} from '../schemas/auth.js';
import { sendEmailLink, signInWithEmailLink } from '../services/auth/emailLinks.js';
import { renderLinkPage } from '../services/auth/emailTemplates.js';
import { signInWithGoogle } from '../services/auth/googleSignIn.js';
import { getAuthMethods } from '../services/auth/methods.js';
import { signInWithPassword } from '../services/auth/passwords.js';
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
      path: '/auth/email/start',
      operationId: 'sendSignInLink',
      summary: 'Send a sign-in link by email',
      access: 'public',
      body: signInLinkInputSchema,
    },
    (context, { body }) => sendEmailLink(context, { ...body, accountId: null }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/auth/email/link',
      operationId: 'getEmailLinkPage',
      summary: "Show the page that hands a link's token to the app; consumes nothing",
      access: 'public',
      query: emailLinkQuerySchema,
      responseContentTypes: ['text/html'],
    },
    (_context, { query, response }) => response.type('html').send(renderLinkPage(query)),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/email/verify',
      operationId: 'signInWithEmailLink',
      summary: "Exchange a link's token for a session",
      access: 'public',
      body: linkTokenInputSchema,
      response: sessionTokenSchema,
    },
    (context, { body }) => signInWithEmailLink(context, body.token),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/email/login',
      operationId: 'signInWithPassword',
      summary: 'Exchange an email address and password for a session',
      access: 'public',
      body: passwordSignInSchema,
      response: sessionTokenSchema,
    },
    (context, { body }) => signInWithPassword(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/google',
      operationId: 'signInWithGoogle',
      summary: 'Exchange a Google ID token for a session',
      access: 'public',
      body: googleSignInSchema,
      response: sessionTokenSchema,
    },
    (context, { body }) => signInWithGoogle(context, body.idToken),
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
