/** Resolves the ids, times and numbers in a task's events. */

import { useAssetLookup } from '../../hooks/useAssets';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import { useSops } from '../../hooks/useSops';
import type { HistoryFormatters } from './describeFieldChange';

export function useHistoryFormatters(): HistoryFormatters {
  const { formatDateTime, formatNumber } = useFormatters();
  const { getMemberName } = useMemberLookup();
  const findAsset = useAssetLookup();
  const { data: sops } = useSops();
  return {
    formatDateTime,
    formatNumber,
    getMemberName,
    getAssetName: (assetId) => findAsset(assetId)?.name ?? 'Unknown asset',
    getSopTitle: (sopId) => sops?.find(({ id }) => id === sopId)?.title ?? 'Unknown SOP',
  };
}
