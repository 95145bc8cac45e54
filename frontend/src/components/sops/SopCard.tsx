/** An SOP in a list. It opens the viewer. */

import type { ReactElement } from 'react';

import type { SopSummary } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCount } from '../../utils/formatters';
import ListCard from '../common/ListCard';
import ToReadBadge from './ToReadBadge';

interface SopCardProps {
  sop: SopSummary;
  /** Follows the step count. Defaults to the version. */
  detail?: string;
}

export default function SopCard({
  sop,
  detail = `Version ${sop.version}`,
}: SopCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard
      icon="footsteps-outline"
      title={sop.title}
      subtitle={`${formatCount(sop.stepCount, 'step')} · ${detail}`}
      trailing={sop.isAcknowledgementPending ? <ToReadBadge /> : undefined}
      accessibilityLabel={sop.isAcknowledgementPending ? `${sop.title}, to read` : undefined}
      onPress={() => navigation.navigate('SopViewer', { sopId: sop.id })}
    />
  );
}
