/** Opens and connects everything that belongs to one signed-in member on this phone. */
import type { ApiClient } from '../services/apiClient';
import { RealtimeClient } from '../services/RealtimeClient';
import { indexById } from '../utils/indexById';
import type { AppDependencies } from './appDependencies';
import { createFileStorage, type FileStorage } from './cache/fileStorage';
import { MediaCache } from './cache/MediaCache';
import { prefetchTasks } from './cache/prefetchTasks';
import { TASK_DERIVED_KEY, UNREAD_COUNTS_KEY } from './cache/queryKeys';
import { QueryPersistence } from './cache/QueryPersistence';
import { ReferencePrefetcher } from './cache/ReferencePrefetcher';
import { isRefetchDue, isRefetchDueAtStartup } from './cache/refetchRules';
import { refreshMe } from './cache/refreshMe';
import { createTakeableTasksQuery } from './cache/takeableTasks';
import { TaskCache } from './cache/TaskCache';
import { getMemberDirectories, type MemberDirectories } from './directories';
import { DraftStore } from './DraftStore';
import { deliverOperation } from './outbox/deliverOperation';
import { MediaUploader } from './outbox/MediaUploader';
import { Outbox } from './outbox/Outbox';
import { OutboxSender } from './outbox/OutboxSender';
import { TaskWriter } from './outbox/TaskWriter';
import { ReadMarkQueue } from './ReadMarkQueue';
import { handleRealtimeEvents } from './realtimeEvents';
import { Synchronizer } from './Synchronizer';

interface MemberSession {
  memberId: string;
  token: string;
  createClient: (signal: AbortSignal) => ApiClient;
  refreshSession: () => Promise<void>;
}

interface MemberStores {
  directories: MemberDirectories;
  storage: FileStorage;
  persistence: QueryPersistence;
  taskCache: TaskCache;
  mediaCache: MediaCache;
  drafts: DraftStore;
  readMarks: ReadMarkQueue;
  outbox: Outbox;
  uploader: MediaUploader;
  writer: TaskWriter;
}

interface BackgroundSync {
  realtime: RealtimeClient;
  synchronize: () => Promise<void>;
  stop: () => Promise<void>;
}

export interface MemberRuntime extends MemberStores, Omit<BackgroundSync, 'stop'> {
  memberId: string;
  close: () => Promise<void>;
}

type RuntimeContext = AppDependencies & MemberSession & { api: ApiClient };

const DERIVED_REFETCH_DEBOUNCE_MS = 200;

async function openStores(context: RuntimeContext): Promise<MemberStores> {
  const { api, device, memberId, queryClient, reportError } = context;
  const directories = getMemberDirectories(memberId);
  const outbox = new Outbox(device.files, directories);
  const drafts = new DraftStore(device.files, directories.drafts);
  const readMarks = new ReadMarkQueue(api, queryClient, device.files, directories.root);
  await Promise.all([outbox.loadOperations(), drafts.loadDrafts(), readMarks.loadMarks()]);

  queryClient.clear();
  const storage = createFileStorage(device, directories.queries);
  const persistence = new QueryPersistence(queryClient, storage, reportError);
  const taskCache = new TaskCache(api, queryClient, persistence, outbox);
  await taskCache.restoreLists();
  await persistence.restoreQuery(UNREAD_COUNTS_KEY);

  return {
    directories,
    storage,
    persistence,
    taskCache,
    drafts,
    readMarks,
    outbox,
    mediaCache: new MediaCache(device.files, directories.downloads, context),
    uploader: new MediaUploader(api, device.files, outbox),
    writer: new TaskWriter(outbox, taskCache, context.connection, device.generateUuid),
  };
}

async function refetchAll(
  context: RuntimeContext & MemberStores,
  prefetcher: ReferencePrefetcher,
  isStartup: boolean,
): Promise<void> {
  const { api, queryClient, readMarks, reportError, taskCache } = context;
  readMarks.sendMarks().catch(reportError);
  void queryClient.invalidateQueries({
    predicate: isStartup ? isRefetchDueAtStartup : isRefetchDue,
  });
  // Started now, so that a prefetcher shares the request of a query that is being refetched.
  prefetcher.startPrefetchers();
  const [workingSet] = await Promise.all([taskCache.refreshWorkingSet(), refreshMe(context)]);
  const takeableTasks = await queryClient.query(createTakeableTasksQuery(api));
  await prefetchTasks(context, [...indexById([...takeableTasks, ...workingSet.items]).values()]);
  await context.persistence.deleteExpiredQueries();
}

function startBackgroundSync(context: RuntimeContext & MemberStores): BackgroundSync {
  const { apiUrl, token, device, prefetchers, queryClient, reportError } = context;

  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  function refetchDerivedQueries(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => {
      void queryClient.invalidateQueries({ queryKey: TASK_DERIVED_KEY });
    }, DERIVED_REFETCH_DEBOUNCE_MS);
  }

  const sender = new OutboxSender({
    ...context,
    deliverOperation: async (operation) => {
      await deliverOperation(context, operation);
      const { change, checklistCounts } = operation;
      if (change.type !== 'answerItem' || checklistCounts?.flaggedItemCount)
        refetchDerivedQueries();
    },
  });
  const realtime = new RealtimeClient(apiUrl, token);
  handleRealtimeEvents({ ...context, realtime, sender, refetchDerivedQueries });

  const prefetcher = new ReferencePrefetcher(prefetchers, context, reportError);
  let refetchCount = 0;
  const synchronizer = new Synchronizer({
    ...context,
    appState: device.appState,
    realtime,
    sender,
    refetchAll: () => refetchAll(context, prefetcher, refetchCount++ === 0),
  });
  const stopSynchronizer = synchronizer.start();

  return {
    realtime,
    synchronize: synchronizer.synchronize,
    stop: async () => {
      stopSynchronizer();
      await sender.stop();
      clearTimeout(debounceTimer);
    },
  };
}

export async function openMemberRuntime(
  dependencies: AppDependencies,
  session: MemberSession,
): Promise<MemberRuntime> {
  // The client is bound to this member's token, so the outbox is never sent as someone else.
  const abortController = new AbortController();
  const context = {
    ...dependencies,
    ...session,
    api: session.createClient(abortController.signal),
  };
  const stores = await openStores(context);
  const { stop, ...backgroundSync } = startBackgroundSync({ ...context, ...stores });

  return {
    ...stores,
    ...backgroundSync,
    memberId: session.memberId,
    close: async () => {
      abortController.abort();
      await stop();
      await stores.persistence.close();
    },
  };
}
