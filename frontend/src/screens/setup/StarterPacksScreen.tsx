/** The starter packs that an Admin can preview and add. */
import type { ReactElement } from 'react';

import type { StarterPack, StarterPackId } from '../../api';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import type { IconName } from '../../components/common/Icon';
import ListCard from '../../components/common/ListCard';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import { useStarterPacks } from '../../hooks/useSetup';
import type { ScreenProps } from '../../navigation/types';
import type { Tone } from '../../styles/theme';
import { formatCount } from '../../utils/formatters';

const PACK_ICONS: Record<StarterPackId, { icon: IconName; tone: Tone }> = {
  depot: { icon: 'bus-outline', tone: 'info' },
  cafe: { icon: 'cafe-outline', tone: 'warning' },
  shop: { icon: 'storefront-outline', tone: 'violet' },
  cleaning: { icon: 'water-outline', tone: 'success' },
};

function describeContent({ jobRoles, checklistTemplates, sops }: StarterPack): string {
  return [
    formatCount(jobRoles.length, 'job role'),
    formatCount(checklistTemplates.length, 'checklist'),
    formatCount(sops.length, 'SOP'),
    formatCount(jobRoles.flatMap(({ kpis }) => kpis).length, 'KPI'),
  ].join(' · ');
}

export default function StarterPacksScreen({
  navigation,
}: ScreenProps<'StarterPacks'>): ReactElement {
  const packsQuery = useStarterPacks();
  return (
    <Screen>
      <ScreenHeader title="Starter packs" />
      <OfflineBanner />
      <QueryBoundary query={packsQuery}>
        {(packs) => (
          <ScrollContent onRefresh={packsQuery.refetch}>
            <AppText tone="secondary">
              Pick the one closest to your work. You can edit everything that it adds.
            </AppText>
            {packs.map((pack) => (
              <ListCard
                key={pack.id}
                {...PACK_ICONS[pack.id]}
                title={pack.name}
                subtitle={pack.isAdded ? 'In your workspace' : pack.summary}
                trailing={pack.isAdded ? <Badge label="Added" tone="success" /> : undefined}
                spokenDetail={describeContent(pack)}
                onPress={() => navigation.navigate('StarterPack', { packId: pack.id })}
              >
                <AppText variant="bodySmall" tone="secondary">
                  {describeContent(pack)}
                </AppText>
              </ListCard>
            ))}
            <Button
              variant="ghost"
              label="Write my own job roles"
              onPress={() => navigation.navigate('JobRoles')}
            />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
