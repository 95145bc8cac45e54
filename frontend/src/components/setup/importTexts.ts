/** What the import screen says for each kind of file, and for each invalid row. */
import type { ImportError, ImportKind } from '../../api';

interface ImportTexts {
  title: string;
  recordName: string;
  introduction: string;
  successHint: string;
  headerMessage: string;
  columns: { title: string; subtitle: string; value?: 'Required' }[];
  exampleCsv: string;
}

export const IMPORT_TEXTS: Record<ImportKind, ImportTexts> = {
  assets: {
    title: 'Import assets',
    recordName: 'asset',
    introduction: 'Save your spreadsheet as CSV, with one asset in each row.',
    successHint: 'Each has its own QR code.',
    headerMessage: 'The file needs a row of column names with Name and Type.',
    columns: [
      { title: 'Name', subtitle: 'Such as Van 12 or Cold room', value: 'Required' },
      { title: 'Type', subtitle: 'Vehicle, Machine or Place', value: 'Required' },
      { title: 'Location', subtitle: 'Where it is kept' },
    ],
    exampleCsv: 'Name,Type,Location\r\nVan 12,Vehicle,North yard\r\nCold room,Place,\r\n',
  },
  invites: {
    title: 'Import invites',
    recordName: 'invite',
    introduction: 'Save your staff list as CSV, with one person in each row.',
    successHint: 'Share each code, or export them all.',
    headerMessage: 'The file needs a row of column names with Name, or First name and Last name.',
    columns: [
      { title: 'Name', subtitle: 'Or First name and Last name', value: 'Required' },
      { title: 'App role', subtitle: 'Manager or Admin. Empty means Employee' },
      { title: 'Job role', subtitle: 'One of this workspace’s job roles' },
      { title: 'Manager', subtitle: 'A Manager or Admin in this file or workspace' },
    ],
    exampleCsv:
      'Name,App role,Job role,Manager\r\nAlex Moreno,Manager,,\r\nKim Osei,Employee,,\r\n',
  },
};

export function describeImportError({ code, value }: ImportError): string {
  const messages: Record<ImportError['code'], string> = {
    AMBIGUOUS_MANAGER: `Two managers are called “${value}”. Rename one in Members, or leave this empty.`,
    DUPLICATE_COLUMN: `Two columns are called “${value}”. Rename or remove one.`,
    INVALID_QUOTES: 'A quotation mark is missing or out of place.',
    NAME_CONFLICT: `An earlier row has the name “${value}” with other details. Give each its own name.`,
    NAME_MISSING: 'The name is empty.',
    TEXT_TOO_LONG: `“${value}” is longer than 120 characters.`,
    TOO_MANY_CELLS: `“${value}” has no column name above it. If a name has a comma, put it in quotation marks.`,
    TYPE_MISSING: 'The type is empty. Use Vehicle, Machine or Place.',
    UNKNOWN_APP_ROLE: `“${value}” is not an app role. Use Employee, Manager or Admin.`,
    UNKNOWN_JOB_ROLE: `There is no job role “${value}”. Add it first, or leave this empty.`,
    UNKNOWN_MANAGER: `No Manager or Admin called “${value}” is in this file or workspace. Give them a row with the app role Manager, or leave this empty.`,
    UNKNOWN_TYPE: `“${value}” is not a type. Use Vehicle, Machine or Place.`,
  };
  return messages[code];
}
