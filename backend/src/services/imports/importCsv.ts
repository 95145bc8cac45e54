/** Previews a CSV import, or commits all of it. */
import { ApiError } from '../../errors.js';
import type { ImportKind, ImportReport } from '../../schemas/imports.js';
import type { MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspaceAsAdmin } from '../workspaces/workspaces.js';
import { planAssetImport } from './assetImport.js';
import { planInviteImport } from './inviteImport.js';

const PLANNERS = { assets: planAssetImport, invites: planInviteImport };

function assertNoErrors({ errorCount, errors }: ImportReport): void {
  if (errorCount === 0) return;
  const fields = Object.fromEntries(
    errors.map(({ line, code, value }) => [`file.${line}`, `line ${line}: ${code} "${value}"`]),
  );
  throw new ApiError(
    'CSV_INVALID_ROWS',
    `file has ${errorCount} invalid rows; nothing was imported`,
    { fields },
  );
}

export async function previewImport(
  context: MemberContext,
  kind: ImportKind,
  file: Buffer,
): Promise<ImportReport> {
  return (await PLANNERS[kind](context, file)).report;
}

export function commitImport(
  context: MemberContext,
  kind: ImportKind,
  file: Buffer,
): Promise<ImportReport> {
  return runTransaction(context, async (transaction) => {
    // Under the lock, a concurrent import of the same file finds these rows and skips them.
    await lockWorkspaceAsAdmin(transaction);
    const plan = await PLANNERS[kind](transaction, file);
    assertNoErrors(plan.report);
    await plan.insertNewRows();
    return plan.report;
  });
}
