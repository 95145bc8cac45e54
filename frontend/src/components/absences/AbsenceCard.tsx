/** One absence: who is away, when, and who covers. The member or their manager can cancel it. */

import type { ReactElement } from 'react';

import type { Absence } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useCancelAbsence } from '../../hooks/useAbsences';
import { useMemberLookup } from '../../hooks/useMembers';
import { useCurrentMember } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/errorMessages';
import { formatAbsenceDates } from '../../utils/absences';
import { formatIsoDate } from '../../utils/formatters';
import { showToast } from '../../utils/toast';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import IconButton from '../common/IconButton';
import IconLabel from '../common/IconLabel';
import ListCard from '../common/ListCard';
import Row from '../common/Row';

interface AbsenceCardProps {
  absence: Absence;
}

export default function AbsenceCard({ absence }: AbsenceCardProps): ReactElement {
  const currentMember = useCurrentMember();
  const { dialogs } = useDevice();
  const { findMember, getMemberName } = useMemberLookup();
  const cancelMutation = useCancelAbsence();
  const name = getMemberName(absence.memberId);
  const coverName = getMemberName(absence.coverId);
  const canCancel =
    absence.memberId === currentMember.id || findMember(absence.memberId)?.isInMyTeam;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Cancel this time away?',
      message: `Upcoming tasks that ${coverName} has not started go back to ${name}.`,
      confirmLabel: 'Cancel time away',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancelMutation.mutate(absence.id, {
      onError: (error) => showToast('error', 'Could not cancel', getErrorMessage(error)),
    });
  }

  return (
    <ListCard
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatAbsenceDates(absence)}
      trailing={
        canCancel && (
          <IconButton
            icon="trash-outline"
            label={`Cancel time away for ${name}, ${formatAbsenceDates(absence)}`}
            onPress={() => void confirmCancellation()}
          />
        )
      }
    >
      <Row justify="space-between">
        {findMember(absence.coverId)?.active === false ? (
          <IconLabel icon="warning-outline" tone="warning" label="No cover: they have left" />
        ) : (
          <IconLabel icon="swap-horizontal" label={`Covered by ${coverName}`} />
        )}
        {absence.startDate <= formatIsoDate(new Date()) && (
          <Badge label="Away now" tone="warning" />
        )}
      </Row>
    </ListCard>
  );
}
