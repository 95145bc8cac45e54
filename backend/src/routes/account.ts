/** The signed-in account. */
import { defineRoute } from '../http/defineRoute.js';
import { meSchema } from '../schemas/account.js';
import { getMe } from '../services/account/getMe.js';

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
];
