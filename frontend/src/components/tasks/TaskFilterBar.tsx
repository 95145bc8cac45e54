/** The status and asset filters of the Tasks screen. It offers only assets that have a task. */

import type { ReactElement } from 'react';

import type { TaskSummary } from '../../api';
import { useAllAssets } from '../../hooks/useAssets';
import type { TaskFilters } from '../../utils/taskLists';
import { createAssetOption } from '../assets/assetTypes';
import FilterChip from '../common/FilterChip';
import Row from '../common/Row';
import { TASK_STATUS_OPTIONS } from './taskStatuses';

interface TaskFilterBarProps {
  tasks: readonly TaskSummary[];
  filters: TaskFilters;
  onChange: (filters: TaskFilters) => void;
}

export default function TaskFilterBar({
  tasks,
  filters,
  onChange,
}: TaskFilterBarProps): ReactElement {
  const { data: assets = [] } = useAllAssets();
  const assetIds = new Set([filters.assetId, ...tasks.map((task) => task.assetId)]);
  const assetOptions = assets.filter(({ id }) => assetIds.has(id)).map(createAssetOption);

  return (
    <Row wrap rowGap="none">
      <FilterChip
        label="Status"
        clearLabel="Any status"
        options={TASK_STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      {assetOptions.length > 0 && (
        <FilterChip
          label="Asset"
          clearLabel="Any asset"
          options={assetOptions}
          value={filters.assetId}
          onChange={(assetId) => onChange({ ...filters, assetId })}
        />
      )}
    </Row>
  );
}
