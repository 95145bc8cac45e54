/** The numbered steps of an SOP, in its current version or an older one. */

import type { ReactElement } from 'react';

import IconButton from '../../components/common/IconButton';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SopMenu from '../../components/sops/SopMenu';
import SopNotices from '../../components/sops/SopNotices';
import SopStepList from '../../components/sops/SopStepList';
import SopViewerFooter from '../../components/sops/SopViewerFooter';
import { useCanEditSops, useSop, useSopContent } from '../../hooks/useSops';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/formatters';
import { getAcknowledgementBaseVersion } from '../../utils/sopChanges';

export default function SopViewerScreen({
  navigation,
  route,
}: ScreenProps<'SopViewer'>): ReactElement {
  const { sopId, version = null, baseVersion, taskId } = route.params;
  const { data: sop, refetch } = useSop(sopId);
  const contentQuery = useSopContent(sopId, version);
  const content = contentQuery.data;
  const isCurrent = sop !== undefined && !sop.isDeleted && sop.version === content?.version;
  const canEdit = useCanEditSops() && isCurrent;
  const pendingSop = isCurrent && sop.isAcknowledgementPending ? sop : null;

  return (
    <Screen>
      <ScreenHeader
        title={content?.title ?? 'SOP'}
        subtitle={
          content && `${formatCount(content.steps.length, 'step')} · Version ${content.version}`
        }
        actions={
          <>
            {canEdit && (
              <IconButton
                variant="header"
                icon="create-outline"
                label="Edit SOP"
                onPress={() => navigation.push('SopEditor', { sopId })}
              />
            )}
            {isCurrent && <SopMenu sop={sop} />}
          </>
        }
      />
      <OfflineBanner />
      <QueryBoundary query={contentQuery} notFoundTitle="This SOP was deleted">
        {(loadedContent) => (
          <SopStepList
            sopId={sopId}
            content={loadedContent}
            baseVersion={pendingSop ? getAcknowledgementBaseVersion(pendingSop) : baseVersion}
            header={
              sop && (
                <SopNotices
                  sop={sop}
                  displayedVersion={loadedContent.version}
                  isForTask={taskId !== undefined}
                />
              )
            }
            onRefresh={refetch}
          />
        )}
      </QueryBoundary>
      {content && (isCurrent || taskId !== undefined) && (
        <SopViewerFooter sopId={sopId} taskId={taskId} pendingSop={pendingSop} />
      )}
    </Screen>
  );
}
