/** Renders a query's data, or its loading, offline or error state while it has none. */

import type { ReactElement, ReactNode } from 'react';

import { isConnectionError, isNotFoundError } from '../../services/ApiError';
import { getErrorMessage } from '../../services/errorMessages';
import EmptyState from './EmptyState';
import NotFoundState from './NotFoundState';
import Skeleton from './Skeleton';

export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** Replaces the default skeleton. */
  skeleton?: ReactElement;
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
}

export default function QueryBoundary<Data>({
  query,
  skeleton,
  notFoundTitle,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  if (isNotFoundError(query.error)) return <NotFoundState title={notFoundTitle} />;

  const retryAction = { label: 'Try again', onPress: (): void => void query.refetch() };
  if (isConnectionError(query.error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This needs a connection"
        hint="It is not saved on this phone yet, and will load when you are back online."
        action={retryAction}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Could not load this"
        hint={getErrorMessage(query.error)}
        action={retryAction}
      />
    );
  }
  return skeleton ?? <Skeleton />;
}
