/** The columns, values and duplicate rule of an asset import. */
import { randomUUID } from 'node:crypto';

import { findAmbiguousNames, getNameKey } from '../../policies/names.js';
import type { Asset } from '../../schemas/assets.js';
import { insertAssets } from '../assets/writeAssets.js';
import type { MemberContext } from '../context.js';
import type { CsvFormat } from './csvHeader.js';
import {
  findTextError,
  planImport,
  validateRows,
  type ImportPlan,
  type RowResult,
} from './planImport.js';
import { readCsv, type CsvRow } from './readCsv.js';

type AssetColumn = 'name' | 'type' | 'location';
type AssetInput = Pick<Asset, AssetColumn>;

const ASSET_FORMAT: CsvFormat<AssetColumn> = {
  headers: {
    name: [
      'assetname',
      'name',
      'vehiclename',
      'machinename',
      'asset',
      'vehicle',
      'machine',
      'equipment',
      'registration',
      'numberplate',
      'licenseplate',
    ],
    type: ['assettype', 'type', 'kind', 'category'],
    location: ['location', 'assetlocation', 'site', 'depot', 'address', 'where'],
  },
  firstColumnHeaders: ['vehicle', 'machine', 'equipment'],
  requiredColumns: [['name'], ['type']],
};

const ASSET_TYPES: { type: Asset['type']; label: string; words: string[] }[] = [
  {
    type: 'machine',
    label: 'Machine',
    words: ['machine', 'machinery', 'equipment', 'tool', 'appliance', 'forklift'],
  },
  {
    type: 'vehicle',
    label: 'Vehicle',
    words: ['vehicle', 'van', 'truck', 'lorry', 'bus', 'car', 'trailer'],
  },
  {
    type: 'place',
    label: 'Place',
    words: ['place', 'room', 'area', 'site', 'building', 'location'],
  },
];

function parseAssetCells({
  name = '',
  type = '',
  location = '',
}: CsvRow<AssetColumn>['cells']): RowResult<AssetInput> {
  const textError = findTextError(name, location);
  if (textError) return textError;
  const typeKey = getNameKey(type);
  const match = ASSET_TYPES.find(({ words }) =>
    words.some((word) => typeKey === word || typeKey === `${word}s`),
  );
  if (!match) return { code: type ? 'UNKNOWN_TYPE' : 'TYPE_MISSING', value: type };
  return {
    name,
    details: [match.label, location].filter(Boolean),
    input: { name, type: match.type, location },
  };
}

function findNamesAtSeveralLocations(assets: AssetInput[]): Set<string> {
  return findAmbiguousNames(assets, (asset) => getNameKey(asset.location));
}

export async function planAssetImport(context: MemberContext, file: Buffer): Promise<ImportPlan> {
  const table = validateRows(readCsv(file, ASSET_FORMAT), parseAssetCells);
  const existingAssets = await context.db
    .selectFrom('assets')
    .select(['name', 'type', 'location'])
    .where('workspaceId', '=', context.caller.workspaceId)
    .execute();

  // The name identifies an asset, so a van that has moved is not added again. A name that the file
  // or the workspace has at several locations, such as "Kitchen", needs the location too.
  const sharedNames = new Set([
    ...findNamesAtSeveralLocations(existingAssets),
    ...findNamesAtSeveralLocations(table.rows.map((row) => row.input)),
  ]);
  const getAssetKey = ({ name, location }: AssetInput): string => {
    const nameKey = getNameKey(name);
    return sharedNames.has(nameKey) ? `${nameKey}\n${getNameKey(location)}` : nameKey;
  };

  return planImport(table, {
    getKey: (row) => getAssetKey(row.input),
    existingKeys: new Set(existingAssets.map(getAssetKey)),
    insertRecords: (assets) =>
      insertAssets(
        context,
        assets.map((asset) => ({ ...asset, id: randomUUID() })),
      ),
  });
}
