/** Renders a query's data, or its loading, offline or error state while it has none. */

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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

function LoadErrorState({ query }: { query: QueryState }): ReactElement {
  const retryAction = { label: 'Try again', onPress: (): void => void query.refetch() };
  return isConnectionError(query.error) ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="This needs a connection"
      hint="It is not saved on this phone yet, and will load when you are back online."
      action={retryAction}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="Could not load this"
      hint={getErrorMessage(query.error)}
      action={retryAction}
    />
  );
}

export default function QueryBoundary<Data>({
  query,
  skeleton,
  notFoundTitle,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton ?? <Skeleton />;
  // With large text, the action can lie below the fold.
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isNotFoundError(query.error) ? (
        <NotFoundState title={notFoundTitle} />
      ) : (
        <LoadErrorState query={query} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
