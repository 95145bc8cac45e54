/** Marks an SOP that the member has been asked to read and has not confirmed. */

import type { ReactElement } from 'react';

import Badge from '../common/Badge';

export default function ToReadBadge(): ReactElement {
  return <Badge tone="warning" icon="eye-outline" label="To read" />;
}
