/** The objects that live as long as one mounted `App`. */
import type { QueryClient } from '@tanstack/react-query';
import { CancelledError } from '@tanstack/react-query';

import type { DeviceAdapters } from '../device/DeviceAdapters';
import { ApiError } from '../services/ApiError';
import { ConnectionMonitor } from '../services/ConnectionMonitor';
import { createStore, type AppStore } from '../store';
import { createQueryClient } from './cache/queryClient';
import type { Prefetcher } from './cache/ReferencePrefetcher';

export interface AppOptions {
  apiUrl: string;
  device: DeviceAdapters;
  prefetchers: readonly Prefetcher[];
}

export interface AppDependencies extends AppOptions {
  store: AppStore;
  queryClient: QueryClient;
  connection: ConnectionMonitor;
  /** Error handler for background work. API errors and cancellations are expected, so not reported. */
  reportError: (error: unknown) => void;
}

export function createAppDependencies(options: AppOptions): AppDependencies {
  return {
    ...options,
    store: createStore(),
    queryClient: createQueryClient(),
    connection: new ConnectionMonitor(),
    reportError: (error) => {
      const isExpected = error instanceof ApiError || error instanceof CancelledError;
      if (!isExpected) options.device.crashReporter.reportError(error);
    },
  };
}
