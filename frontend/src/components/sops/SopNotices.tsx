/** What the SOP viewer says above the steps: the version on screen, and whether to confirm it. */

import type { ReactElement } from 'react';

import type { Sop } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberLookup } from '../../hooks/useMembers';
import { useCanEditSops } from '../../hooks/useSops';
import { formatDate } from '../../utils/formatters';
import Banner from '../common/Banner';
import IconLabel from '../common/IconLabel';
import ListCard from '../common/ListCard';

interface SopNoticesProps {
  sop: Sop;
  displayedVersion: number;
  isForTask: boolean;
}

export default function SopNotices({
  sop,
  displayedVersion,
  isForTask,
}: SopNoticesProps): ReactElement {
  const navigation = useAppNavigation();
  const canEdit = useCanEditSops();
  const { getMemberName } = useMemberLookup();

  if (sop.isDeleted) {
    return (
      <Banner tone="info" message="This SOP was deleted. It is kept for the tasks that use it." />
    );
  }
  if (displayedVersion < sop.version) {
    return (
      <Banner
        tone="info"
        message={
          isForTask
            ? `This task stays on version ${displayedVersion}, which it began with.`
            : 'This is an older version.'
        }
        action={{
          label: 'See latest',
          onPress: () =>
            navigation.push('SopViewer', { sopId: sop.id, baseVersion: displayedVersion }),
        }}
      />
    );
  }
  return (
    <>
      {sop.isAcknowledgementPending && (
        <Banner
          tone="warning"
          icon="eye-outline"
          title="Please read this SOP"
          message="Go through the steps, then confirm below."
        />
      )}
      {canEdit && (
        <ListCard
          icon="people-outline"
          tone="violet"
          title="Who has read it"
          subtitle={
            sop.requiredVersion
              ? `Asked for version ${sop.requiredVersion}`
              : 'Nobody has been asked yet'
          }
          onPress={() => navigation.navigate('SopAcknowledgements', { sopId: sop.id })}
        />
      )}
      <IconLabel
        icon="create-outline"
        label={`Updated ${formatDate(sop.updatedAt)} by ${getMemberName(sop.updatedBy)}`}
      />
    </>
  );
}
