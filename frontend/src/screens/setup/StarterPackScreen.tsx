/** The preview of one starter pack, and the button that adds it. */
import type { ReactElement } from 'react';

import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import ErrorBanner from '../../components/common/ErrorBanner';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenFooter from '../../components/common/ScreenFooter';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import StarterPackContent from '../../components/setup/StarterPackContent';
import { useIsOnline } from '../../hooks/useConnection';
import { useAddStarterPack, useStarterPacks } from '../../hooks/useSetup';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/toast';

export default function StarterPackScreen({
  navigation,
  route,
}: ScreenProps<'StarterPack'>): ReactElement {
  const packsQuery = useStarterPacks();
  const addition = useAddStarterPack();
  const isOnline = useIsOnline();
  const selectedPack = packsQuery.data?.find(({ id }) => id === route.params.packId);

  function handleAdded(): void {
    showToast('success', 'Starter pack added', 'Edit any part of it to suit your work.');
    navigation.popTo('Admin');
  }

  return (
    <Screen>
      <ScreenHeader title={selectedPack?.name ?? 'Preview'} subtitle="Starter pack" />
      <OfflineBanner message="Adding a pack needs a connection." />
      <QueryBoundary query={{ ...packsQuery, data: selectedPack }}>
        {(pack) => (
          <>
            <ScrollContent>
              {pack.isAdded && (
                <Banner
                  tone="success"
                  title="Added to your workspace"
                  message="This is the original. Edit your copy under SOPs and in the Admin area."
                />
              )}
              <StarterPackContent pack={pack} />
            </ScrollContent>
            {!pack.isAdded && (
              <ScreenFooter>
                <ErrorBanner error={addition.error} />
                <Button
                  label="Add this pack"
                  isBusy={addition.isPending}
                  isDisabled={!isOnline}
                  onPress={() => addition.mutate(pack.id, { onSuccess: handleAdded })}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
