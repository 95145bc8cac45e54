/** How an invite code is shown and shared. */
import type { Invite } from '../api';
import { formatDate } from './formatters';

/** "ACDE-FGHJ" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function getInviteeName({ displayName, code }: Invite): string {
  return displayName ?? formatInviteCode(code);
}

export function formatInviteMessage({ code, expiresAt }: Invite, workspaceName: string): string {
  return `Join ${workspaceName} on Stepwell. Sign in to the app and enter the code ${formatInviteCode(code)}. It works once, until ${formatDate(expiresAt)}.`;
}
