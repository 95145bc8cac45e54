/** The columns, values and duplicate rule of an invite import. */
import { APP_ROLE_LABELS, type AppRole } from '../../policies/members.js';
import { getNameKey, indexByName } from '../../policies/names.js';
import type { CreateInviteInput } from '../../schemas/members.js';
import type { MemberContext } from '../context.js';
import { setManagerInviteCodes } from '../invites/invitedManagers.js';
import { insertInvites } from '../invites/invites.js';
import type { CsvFormat } from './csvHeader.js';
import { getImportManagers, type ImportManager } from './importManagers.js';
import {
  findTextError,
  planImport,
  validateRows,
  type ImportPlan,
  type RowResult,
} from './planImport.js';
import { readCsv, type CsvRow } from './readCsv.js';

type InviteColumn = 'name' | 'firstName' | 'lastName' | 'appRole' | 'jobRole' | 'role' | 'manager';
type InviteCells = CsvRow<InviteColumn>['cells'];

/** The records that a row can name, by name key. */
interface References {
  jobRoles: Map<string, { id: string; name: string }>;
  managers: Map<string, ImportManager>;
}

interface InviteRow extends CreateInviteInput {
  displayName: string;
  managerKey: string;
}

const INVITE_FORMAT: CsvFormat<InviteColumn> = {
  headers: {
    name: ['fullname', 'employeename', 'staffname', 'displayname', 'name', 'person', 'employee'],
    firstName: ['firstname', 'givenname', 'forename'],
    lastName: ['lastname', 'surname', 'familyname'],
    appRole: ['approle', 'accesslevel', 'access', 'permissions'],
    jobRole: ['jobrole', 'jobtitle', 'position', 'job'],
    role: ['role'],
    manager: ['reportsto', 'linemanager', 'managername', 'manager', 'supervisor'],
  },
  firstColumnHeaders: ['employee'],
  requiredColumns: [['name', 'firstName']],
};

const APP_ROLES_BY_WORD = new Map<string, AppRole>([
  ['', 'employee'],
  ['employee', 'employee'],
  ['staff', 'employee'],
  ['manager', 'manager'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
]);

/** What people type into an optional cell that has no value. */
const NO_VALUE_PATTERN = /^(-+|#?n\/a|none|null)$/;

function getOptionalKey(cell = ''): string {
  return getNameKey(cell).replace(NO_VALUE_PATTERN, '');
}

/** Beside a Surname column and no First name column, Name holds the first name. */
function getFullName({ name, firstName, lastName }: InviteCells): string {
  return name && firstName ? name : [name, firstName, lastName].filter(Boolean).join(' ');
}

/** A column headed only "Role" holds a job role of the workspace, or else an app role. */
function resolveRoleCell({ role, ...cells }: InviteCells, { jobRoles }: References): InviteCells {
  const roleKey = getOptionalKey(role);
  const isAppRole =
    cells.appRole === undefined &&
    (cells.jobRole !== undefined || (APP_ROLES_BY_WORD.has(roleKey) && !jobRoles.has(roleKey)));
  return isAppRole ? { appRole: role, ...cells } : { jobRole: role, ...cells };
}

function parseInviteCells(cells: InviteCells, references: References): RowResult<InviteRow> {
  const name = getFullName(cells);
  const textError = findTextError(name);
  if (textError) return textError;

  const {
    appRole: appRoleText = '',
    jobRole: jobRoleName = '',
    manager: managerName = '',
  } = resolveRoleCell(cells, references);
  const appRole = APP_ROLES_BY_WORD.get(getOptionalKey(appRoleText));
  if (!appRole) return { code: 'UNKNOWN_APP_ROLE', value: appRoleText };

  const jobRoleKey = getOptionalKey(jobRoleName);
  const jobRole = references.jobRoles.get(jobRoleKey);
  if (jobRoleKey && !jobRole) return { code: 'UNKNOWN_JOB_ROLE', value: jobRoleName };

  // Staff lists give the most senior person as their own manager.
  const managerKey =
    getNameKey(managerName) === getNameKey(name) ? '' : getOptionalKey(managerName);
  const manager = references.managers.get(managerKey);
  if (managerKey && !manager) return { code: 'UNKNOWN_MANAGER', value: managerName };
  if (manager?.isAmbiguous) return { code: 'AMBIGUOUS_MANAGER', value: managerName };

  return {
    name,
    details: [
      APP_ROLE_LABELS[appRole],
      jobRole?.name,
      manager && `Reports to ${manager.name}`,
    ].filter((text) => text !== undefined),
    input: {
      displayName: name,
      appRole,
      jobRoleId: jobRole?.id ?? null,
      managerId: manager?.memberId ?? null,
      managerInviteCode: manager?.inviteCode,
      managerKey,
    },
  };
}

async function getReferences(context: MemberContext): Promise<References> {
  const { db, caller } = context;
  const jobRoles = await db
    .selectFrom('jobRoles')
    .select(['id', 'name'])
    .where('workspaceId', '=', caller.workspaceId)
    .where('deletedAt', 'is', null)
    .execute();
  return { jobRoles: indexByName(jobRoles), managers: await getImportManagers(context) };
}

/** The names of members, those under which they were invited, and those on open invites. */
async function getExistingNameKeys({ db, caller, clock }: MemberContext): Promise<Set<string>> {
  const rows = await db
    .selectFrom('invites')
    .select('displayName')
    .where('workspaceId', '=', caller.workspaceId)
    .where((eb) => eb('usedBy', 'is not', null).or('expiresAt', '>', clock.now()))
    .union(
      db
        .selectFrom('members')
        .select('displayName')
        .where('workspaceId', '=', caller.workspaceId)
        .where('active', '=', true),
    )
    .execute();
  return new Set(rows.map((row) => getNameKey(row.displayName ?? '')));
}

/** Adds the Managers and Admins whom the file itself invites. */
function addFileManagers(
  references: References,
  rows: CsvRow<InviteColumn>[],
  existingKeys: Set<string>,
): References {
  const fileManagers = rows.flatMap(({ cells }) => {
    const name = getFullName(cells);
    const appRoleKey = getOptionalKey(resolveRoleCell(cells, references).appRole);
    const isManager = APP_ROLES_BY_WORD.get(appRoleKey) !== 'employee';
    return name && isManager && !existingKeys.has(getNameKey(name)) ? { name } : [];
  });
  return {
    ...references,
    managers: new Map([...references.managers, ...indexByName(fileManagers)]),
  };
}

async function insertInviteRows(context: MemberContext, rows: InviteRow[]): Promise<void> {
  const invites = await insertInvites(context, rows);
  const codesByNameKey = new Map(
    invites.map(({ code, displayName }) => [getNameKey(displayName ?? ''), code]),
  );
  // A manager from the same file has no code until the insert.
  const links = rows.flatMap(({ displayName, managerKey }) => {
    const code = codesByNameKey.get(getNameKey(displayName));
    const managerInviteCode = managerKey && codesByNameKey.get(managerKey);
    return code && managerInviteCode ? { code, managerInviteCode } : [];
  });
  await setManagerInviteCodes(context, links);
}

export async function planInviteImport(context: MemberContext, file: Buffer): Promise<ImportPlan> {
  const table = readCsv(file, INVITE_FORMAT);
  const existingKeys = await getExistingNameKeys(context);
  const references = addFileManagers(await getReferences(context), table.rows, existingKeys);
  return planImport(
    validateRows(table, (cells) => parseInviteCells(cells, references)),
    {
      getKey: (row) => getNameKey(row.name),
      existingKeys,
      insertRecords: (rows) => insertInviteRows(context, rows),
    },
  );
}
