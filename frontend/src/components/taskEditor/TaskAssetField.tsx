/** The asset of an edited task, or the assets that each get a copy of a new task. */

import { useMemo } from 'react';
import type { ReactElement } from 'react';

import { useAllAssets } from '../../hooks/useAssets';
import type { EditedTask } from '../../utils/taskForm';
import { createAssetOption } from '../assets/assetTypes';
import MultiSelectField from '../common/MultiSelectField';
import SelectField from '../common/SelectField';
import { NONE_OPTION } from '../common/selectOption';
import { useFieldBinding } from '../forms/formContext';

interface TaskAssetFieldProps {
  /** Undefined for a new task. */
  task: EditedTask | undefined;
}

const FIELD_APPEARANCE = { label: 'Asset', icon: 'cube-outline', placeholder: 'None' } as const;

function getHint(optionCount: number, selectedCount: number): string | undefined {
  if (selectedCount > 1)
    return 'One task for each. Whoever scans an asset can take its task, unless it is private.';
  return optionCount > 1 ? 'Choose several to make one task for each.' : undefined;
}

export default function TaskAssetField({ task }: TaskAssetFieldProps): ReactElement {
  const assetsQuery = useAllAssets();
  const assets = assetsQuery.data;
  const { value: assetIds, onChange, error } = useFieldBinding<string[]>();
  const initialAssetId = task?.assetId;
  const options = useMemo(
    () =>
      (assets ?? [])
        .filter((asset) => !asset.isArchived || asset.id === initialAssetId)
        .map(createAssetOption),
    [assets, initialAssetId],
  );

  if (task) {
    return (
      <SelectField
        {...FIELD_APPEARANCE}
        options={[NONE_OPTION, ...options]}
        optionsQuery={assetsQuery}
        value={assetIds[0] ?? null}
        onChange={(assetId) => onChange(assetId ? [assetId] : [])}
      />
    );
  }
  return (
    <MultiSelectField
      {...FIELD_APPEARANCE}
      options={options}
      optionsQuery={assetsQuery}
      value={assetIds}
      onChange={onChange}
      error={error}
      hint={getHint(options.length, assetIds.length)}
      emptyText="No assets yet. An Admin can add machines, vehicles and places."
    />
  );
}
