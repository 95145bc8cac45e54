/** One expected check in the preview of a proof export. It opens its task, if it has one. */

import type { ReactElement } from 'react';

import type { ProofRow } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDate } from '../../utils/formatters';
import { OUTCOME_TONES } from '../../utils/proof/proofOutcomes';
import Badge from '../common/Badge';
import Column from '../common/Column';
import ListCard from '../common/ListCard';

interface ProofRowCardProps {
  row: ProofRow;
}

export default function ProofRowCard({ row }: ProofRowCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { taskId, outcomeLabel, flaggedItemCount } = row;
  const dueDate = formatDate(row.dueAt.slice(0, 10));
  const flagLabel = flaggedItemCount > 0 ? `${flaggedItemCount} flagged` : null;
  const amendmentLabel = taskId && row.amendments.length > 0 ? 'Changed later' : null;

  return (
    <ListCard
      title={dueDate}
      subtitle={`${row.title} · ${row.assigneeName}`}
      accessibilityLabel={[
        dueDate,
        row.title,
        row.assigneeName,
        outcomeLabel,
        flagLabel,
        amendmentLabel,
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={
        <Column gap="xs" align="flex-end">
          <Badge label={outcomeLabel} tone={OUTCOME_TONES[row.outcome]} />
          {flagLabel ? <Badge icon="flag" label={flagLabel} tone="error" /> : null}
          {amendmentLabel ? <Badge label={amendmentLabel} tone="warning" /> : null}
        </Column>
      }
      onPress={taskId ? () => navigation.navigate('TaskDetail', { taskId }) : undefined}
    />
  );
}
