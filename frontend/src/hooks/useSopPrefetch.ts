/** Keeps the SOPs of the member's role and tasks on the phone, with their photos and audio. */
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { JobRole, Sop, SopStep, SopSummary, WorkingSetTask } from '../api';
import { isNotFoundError } from '../services/ApiError';
import { SOP_KEY } from '../sync/cache/queryKeys';
import type { PrefetchContext } from '../sync/cache/ReferencePrefetcher';
import { indexById } from '../utils/indexById';
import { isActionAllowed } from '../utils/taskRules';
import { createSopQuery, createSopVersionQuery } from './sopQueries';
import { useApi } from './useApi';
import { useMyRole } from './useJobRoles';
import { useMemberRuntime } from './useMemberRuntime';
import { useSops } from './useSops';
import { useWorkingSet } from './useTaskLists';

interface SopReference {
  sopId: string;
  /** The version of a started task; null for the current version. */
  pinnedVersion: number | null;
  /** Undefined for an SOP that is not in the cached library. */
  summary: SopSummary | undefined;
}

function listSopReferences(
  jobRole: JobRole | null,
  tasks: WorkingSetTask[],
  sops: SopSummary[],
): SopReference[] {
  const references = new Map<string, SopReference>();
  function addReference(sopId: string, pinnedVersion: number | null): void {
    const summary = indexById(sops).get(sopId);
    references.set(`${sopId}:${pinnedVersion ?? 'current'}`, { sopId, pinnedVersion, summary });
  }

  for (const task of tasks) {
    if (task.sopId && isActionAllowed(task, 'fill')) addReference(task.sopId, task.sopVersion);
  }
  for (const sopId of jobRole?.activities.flatMap(({ sopIds }) => sopIds) ?? []) {
    addReference(sopId, null);
  }
  return [...references.values()];
}

/** Sends no request for a version that is already stored. */
async function prefetchSteps(
  { api, queryClient }: PrefetchContext,
  { sopId, pinnedVersion, summary }: SopReference,
): Promise<SopStep[]> {
  const version = pinnedVersion ?? summary?.version;
  if (!version) return (await queryClient.query(createSopQuery(api, queryClient, sopId))).steps;

  const { steps } = await queryClient.query({
    ...createSopVersionQuery(api, queryClient, sopId, version),
    staleTime: 'static',
  });
  if (summary?.version === version) {
    queryClient.setQueryData<Sop>([...SOP_KEY, sopId], (cachedSop) =>
      cachedSop && cachedSop.version >= version
        ? undefined
        : { ...summary, steps, isDeleted: false },
    );
  }
  return steps;
}

async function prefetchSops(
  context: PrefetchContext,
  references: SopReference[],
  signal: AbortSignal,
): Promise<null> {
  const steps: SopStep[] = [];
  for (const reference of references) {
    try {
      steps.push(...(await prefetchSteps(context, reference)));
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
    }
    // A newer run has replaced this one, and its media must not be deleted.
    if (signal.aborted) return null;
  }
  await context.mediaCache.replaceDownloads(
    steps.flatMap(({ mediaKey, mediaType }) =>
      mediaKey && mediaType ? { mediaKey, type: mediaType } : [],
    ),
  );
  return null;
}

/** Runs when the set of SOP versions changes, as with a new task, and on every synchronization. */
export function useSopPrefetch(): void {
  const { mediaCache, persistence } = useMemberRuntime();
  const context = { api: useApi(), queryClient: useQueryClient(), mediaCache, persistence };
  const { data: myRole } = useMyRole();
  const { data: tasks } = useWorkingSet();
  const { data: sops } = useSops();
  const references = myRole && tasks && sops && listSopReferences(myRole.jobRole, tasks, sops);

  useQuery({
    queryKey: ['sopPrefetch', references],
    queryFn: references ? ({ signal }) => prefetchSops(context, references, signal) : skipToken,
    meta: { isPersisted: false },
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
