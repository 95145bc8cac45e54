/** The members of an SOP's job roles, with who has and has not confirmed reading it. */

import type { ReactElement } from 'react';

import type { Sop, SopAcknowledgement } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Banner from '../common/Banner';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import ListCard from '../common/ListCard';
import ProgressBar from '../common/ProgressBar';

interface AcknowledgementListProps {
  sop: Sop;
  acknowledgements: SopAcknowledgement[];
  onRefresh: () => Promise<unknown>;
}

const READ_BADGE = { tone: 'success', icon: 'checkmark', label: 'Read' } as const;
const UNREAD_BADGE = { tone: 'warning', icon: 'time-outline', label: 'Not yet' } as const;

export default function AcknowledgementList({
  sop,
  acknowledgements,
  onRefresh,
}: AcknowledgementListProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const { activityId, requiredVersion } = sop;
  const readCount = acknowledgements.filter(({ isAcknowledged }) => isAcknowledged).length;

  function describeAcknowledgement({
    acknowledgedVersion,
    acknowledgedAt,
  }: SopAcknowledgement): string | null {
    return acknowledgedVersion && acknowledgedAt
      ? `Version ${acknowledgedVersion} · ${formatDateTime(acknowledgedAt)}`
      : null;
  }

  if (acknowledgements.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="Nobody to ask yet"
        hint={
          activityId
            ? 'No member has a job role that uses this SOP.'
            : 'Edit the SOP and choose the activity of a job role first.'
        }
      />
    );
  }

  return (
    <List
      data={acknowledgements}
      keyExtractor={({ memberId }) => memberId}
      onRefresh={onRefresh}
      ListHeaderComponent={
        requiredVersion === null ? (
          <Banner
            tone="info"
            message="Ask these people to read the SOP, and you will see here who has confirmed."
          />
        ) : (
          <Card>
            <ProgressBar
              tone="success"
              label={`Version ${requiredVersion}`}
              valueLabel={`${readCount} of ${acknowledgements.length} confirmed`}
              fraction={readCount / acknowledgements.length}
            />
          </Card>
        )
      }
      renderItem={({ item }) => (
        <ListCard
          leading={<Avatar name={item.displayName} />}
          title={item.displayName}
          subtitle={describeAcknowledgement(item)}
          trailing={
            requiredVersion !== null && (
              <Badge {...(item.isAcknowledged ? READ_BADGE : UNREAD_BADGE)} />
            )
          }
        />
      )}
    />
  );
}
