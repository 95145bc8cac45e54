/** Reports a failed query that has no cached data, so that its section does not look empty. */

import type { ReactElement } from 'react';

import ErrorBanner from './ErrorBanner';
import type { QueryState } from './QueryBoundary';

interface LoadErrorBannerProps {
  query: QueryState;
  /** Completes "Could not load". */
  subject: string;
}

export default function LoadErrorBanner({
  query,
  subject,
}: LoadErrorBannerProps): ReactElement | null {
  if (query.data !== undefined) return null;
  return (
    <ErrorBanner
      title={`Could not load ${subject}`}
      error={query.error}
      onRetry={() => void query.refetch()}
    />
  );
}
