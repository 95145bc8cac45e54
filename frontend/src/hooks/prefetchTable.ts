/** What the app downloads in the background for use offline, besides tasks. */
import type { Prefetcher } from '../sync/cache/ReferencePrefetcher';
import { prefetchAssets } from './useAssets';
import { prefetchChecklistTemplates } from './useChecklistTemplates';
import { prefetchFaults } from './useFaults';
import { prefetchKpiDashboard } from './useKpiResults';
import { prefetchMembers } from './useMembers';
import { prefetchPlaybookPages } from './usePlaybook';

export const PREFETCH_TABLE: readonly Prefetcher[] = [
  prefetchMembers,
  prefetchAssets,
  prefetchFaults,
  prefetchChecklistTemplates,
  prefetchKpiDashboard,
  prefetchPlaybookPages,
];
