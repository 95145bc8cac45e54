/** Authenticates a request and enforces the access level of its route. */
import type { Request } from 'express';

import { ApiError } from '../errors.js';
import type { AppRole } from '../policies/members.js';
import { authenticateAccount, authenticateMember } from '../services/auth/sessions.js';
import type { AccountContext, Dependencies, MemberContext } from '../services/context.js';
import { readIdempotencyKey } from './idempotency.js';

export interface ContextByAccess {
  public: Dependencies;
  account: AccountContext;
  member: MemberContext;
  manager: MemberContext;
  admin: MemberContext;
}

export type Access = keyof ContextByAccess;

const ALLOWED_APP_ROLES: Record<Exclude<Access, 'public' | 'account'>, AppRole[]> = {
  member: ['employee', 'manager', 'admin'],
  manager: ['manager', 'admin'],
  admin: ['admin'],
};

export async function authorizeRequest(
  dependencies: Dependencies,
  request: Request,
  access: Access,
): Promise<ContextByAccess[Access]> {
  if (access === 'public') return dependencies;

  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  if (access === 'account') return authenticateAccount(dependencies, token);

  const context = await authenticateMember(dependencies, token);
  if (!ALLOWED_APP_ROLES[access].includes(context.caller.appRole)) {
    throw new ApiError(
      'FORBIDDEN',
      `route requires appRole ${ALLOWED_APP_ROLES[access].join(' or ')}`,
    );
  }
  context.idempotencyKey = readIdempotencyKey(request);
  return context;
}
