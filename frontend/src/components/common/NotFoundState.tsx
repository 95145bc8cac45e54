/** Replaces a record that was deleted or that the member may no longer see. */

import type { ReactElement } from 'react';

import EmptyState from './EmptyState';

interface NotFoundStateProps {
  title?: string;
}

export default function NotFoundState({
  title = 'This is no longer available',
}: NotFoundStateProps): ReactElement {
  return (
    <EmptyState
      icon="trash-outline"
      title={title}
      hint="It was deleted, or you no longer have access to it."
    />
  );
}
