/** The status, assignee and asset filters of All tasks, and the direction of its order. */

import { useMemo } from 'react';
import type { ReactElement } from 'react';

import { useAllAssets } from '../../hooks/useAssets';
import { useMembers } from '../../hooks/useMembers';
import type { TaskListFilters } from '../../hooks/useTaskLists';
import { createAssetOption } from '../assets/assetTypes';
import Chip from '../common/Chip';
import ChipBar from '../common/ChipBar';
import FilterChip from '../common/FilterChip';
import { createMemberOption } from './taskOptions';
import { TASK_STATUS_OPTIONS } from './taskStatuses';

interface AllTasksFilterBarProps {
  filters: TaskListFilters;
  onChange: (filters: TaskListFilters) => void;
}

const STATUS_OPTIONS = [
  { value: 'unfinished', label: 'Not yet approved' },
  ...TASK_STATUS_OPTIONS,
] as const;

export default function AllTasksFilterBar({
  filters,
  onChange,
}: AllTasksFilterBarProps): ReactElement {
  const membersQuery = useMembers();
  const assetsQuery = useAllAssets();
  const memberOptions = useMemo(
    () => membersQuery.data?.map(createMemberOption) ?? [],
    [membersQuery.data],
  );
  const assetOptions = useMemo(
    () => assetsQuery.data?.map(createAssetOption) ?? [],
    [assetsQuery.data],
  );
  const isDescending = filters.order === 'desc';

  return (
    <ChipBar>
      <FilterChip
        label="Status"
        clearLabel="Any status"
        options={STATUS_OPTIONS}
        value={filters.status ?? null}
        onChange={(status) => onChange({ ...filters, status: status ?? undefined })}
      />
      <FilterChip
        label="Assignee"
        clearLabel="Anyone"
        options={memberOptions}
        optionsQuery={membersQuery}
        value={filters.assigneeId ?? null}
        onChange={(assigneeId) => onChange({ ...filters, assigneeId: assigneeId ?? undefined })}
      />
      <FilterChip
        label="Asset"
        clearLabel="Any asset"
        options={assetOptions}
        optionsQuery={assetsQuery}
        value={filters.assetId ?? null}
        onChange={(assetId) => onChange({ ...filters, assetId: assetId ?? undefined })}
      />
      <Chip
        icon="swap-vertical"
        label={isDescending ? 'Latest first' : 'Earliest first'}
        onPress={() => onChange({ ...filters, order: isDescending ? 'asc' : 'desc' })}
      />
    </ChipBar>
  );
}
