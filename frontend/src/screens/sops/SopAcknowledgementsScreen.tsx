/** Shows a Manager or Admin who has read an SOP, and asks for its current version to be read. */

import type { ReactElement } from 'react';

import Button from '../../components/common/Button';
import ErrorBanner from '../../components/common/ErrorBanner';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenFooter from '../../components/common/ScreenFooter';
import ScreenHeader from '../../components/common/ScreenHeader';
import AcknowledgementList from '../../components/sops/AcknowledgementList';
import {
  useRequestSopAcknowledgement,
  useSopAcknowledgements,
} from '../../hooks/useSopAcknowledgements';
import { useSop } from '../../hooks/useSops';
import type { ScreenProps } from '../../navigation/types';

export default function SopAcknowledgementsScreen({
  route,
}: ScreenProps<'SopAcknowledgements'>): ReactElement {
  const sopQuery = useSop(route.params.sopId);
  const acknowledgementsQuery = useSopAcknowledgements(route.params.sopId);
  const requestMutation = useRequestSopAcknowledgement();

  return (
    <Screen>
      <ScreenHeader title="Who has read it" subtitle={sopQuery.data?.title} />
      <OfflineBanner />
      <QueryBoundary query={sopQuery} notFoundTitle="This SOP was deleted">
        {(sop) => (
          <>
            <QueryBoundary query={acknowledgementsQuery}>
              {(acknowledgements) => (
                <AcknowledgementList
                  sop={sop}
                  acknowledgements={acknowledgements}
                  onRefresh={acknowledgementsQuery.refetch}
                />
              )}
            </QueryBoundary>
            {sop.activityId !== null && sop.requiredVersion !== sop.version && (
              <ScreenFooter>
                <ErrorBanner error={requestMutation.error} />
                <Button
                  icon="megaphone-outline"
                  label={`Ask them to read version ${sop.version}`}
                  isBusy={requestMutation.isPending}
                  onPress={() => requestMutation.mutate(sop)}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
