/** Reads the signed-in account with its member and workspace, and renames the member. */
import { formatPhone } from '../../policies/phoneNumbers.js';
import type { Me } from '../../schemas/account.js';
import type { AccountContext, MemberContext } from '../context.js';
import { getMember } from '../members/directory.js';
import { renameMember } from '../members/renameMember.js';
import { countUnreadNotifications } from '../notifications/notificationList.js';
import { getWorkspace } from '../workspaces/workspaces.js';
import { getAccount } from './accounts.js';

export async function getMe(context: AccountContext): Promise<Me> {
  const { db, caller } = context;
  const { id, phone, email, passwordHash } = await getAccount(context);
  const formattedPhone = phone && formatPhone(phone);
  const workspace = caller && (await getWorkspace(db, caller.workspaceId));
  return {
    account: { id, phone, formattedPhone, email, hasPassword: passwordHash !== null },
    member: caller && (await getMember({ ...context, caller }, caller.id)),
    workspace: workspace && {
      ...workspace,
      formattedContactPhone: formatPhone(workspace.contactPhone),
    },
    unreadCounts: caller && (await countUnreadNotifications({ ...context, caller })),
  };
}

export async function renameMe(context: MemberContext, displayName: string): Promise<Me> {
  await renameMember(context, context.caller, displayName);
  return getMe(context);
}
