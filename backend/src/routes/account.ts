/** The signed-in account. */
import { defineRoute } from '../http/defineRoute.js';
import {
  leaveQuerySchema,
  meSchema,
  newPasswordSchema,
  updateMeSchema,
} from '../schemas/account.js';
import { emailInputSchema, linkTokenInputSchema, phoneCodeInputSchema } from '../schemas/auth.js';
import { addEmail, addPhone } from '../services/account/addIdentifier.js';
import { deleteAccount } from '../services/account/deleteAccount.js';
import { getMe, renameMe } from '../services/account/me.js';
import { sendEmailLink } from '../services/auth/emailLinks.js';
import { setPassword } from '../services/auth/passwords.js';
import { leaveWorkspace } from '../services/members/leaveWorkspace.js';

export const accountRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me',
      operationId: 'getMe',
      summary: 'Get the account with its member and workspace',
      access: 'account',
      response: meSchema,
    },
    (context) => getMe(context),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/me',
      operationId: 'updateMe',
      summary: "Change the caller's name",
      body: updateMeSchema,
      response: meSchema,
    },
    (context, { body }) => renameMe(context, body.displayName),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/phone',
      operationId: 'addPhone',
      summary: 'Add a phone number, with the code from /auth/phone/start',
      access: 'account',
      body: phoneCodeInputSchema,
    },
    (context, { body }) => addPhone(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/me/email/start',
      operationId: 'sendConfirmationLink',
      summary: 'Send the link that adds an email address to this account',
      access: 'account',
      body: emailInputSchema,
    },
    (context, { body }) =>
      sendEmailLink(context, {
        ...body,
        action: 'confirm-email',
        accountId: context.session.accountId,
      }),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/email',
      operationId: 'addEmail',
      summary: 'Add an email address, with the token of its link',
      access: 'account',
      body: linkTokenInputSchema,
    },
    (context, { body }) => addEmail(context, body.token),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/password',
      operationId: 'setPassword',
      summary: 'Set the password and revoke the other sessions',
      access: 'account',
      body: newPasswordSchema,
    },
    (context, { body }) => setPassword(context, body.password),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me/membership',
      operationId: 'leaveWorkspace',
      summary: 'Leave the workspace; its sole member deletes it',
      query: leaveQuerySchema,
    },
    (context, { query }) => leaveWorkspace(context, query),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me',
      operationId: 'deleteAccount',
      summary: 'Leave the workspace and erase the account',
      access: 'account',
      query: leaveQuerySchema,
    },
    (context, { query }) => deleteAccount(context, query),
  ),
];
