/** How assets are named and pictured on screen. */
import type { Asset, AssetType } from '../../api';
import type { Tone } from '../../styles/theme';
import type { IconName } from '../common/Icon';
import type { SelectOption } from '../common/selectOption';

export const ASSET_TYPES: Record<
  AssetType,
  { value: AssetType; label: string; icon: IconName; tone: Tone }
> = {
  vehicle: { value: 'vehicle', label: 'Vehicle', icon: 'car-outline', tone: 'info' },
  machine: { value: 'machine', label: 'Machine', icon: 'construct-outline', tone: 'violet' },
  place: { value: 'place', label: 'Place', icon: 'location-outline', tone: 'success' },
};

export function describeAsset({ type, location }: Asset): string {
  return [ASSET_TYPES[type].label, location].filter(Boolean).join(' · ');
}

export function createAssetOption(asset: Asset): SelectOption {
  return {
    value: asset.id,
    label: asset.name,
    description: describeAsset(asset),
    icon: ASSET_TYPES[asset.type].icon,
  };
}
