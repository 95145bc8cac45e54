/** Every starter pack. */
import type { StarterPackId } from '../../../schemas/setup.js';
import type { PackDefinition } from '../packDefinition.js';
import { CAFE_PACK } from './cafe.js';
import { CLEANING_PACK } from './cleaning.js';
import { DEPOT_PACK } from './depot.js';
import { SHOP_PACK } from './shop.js';

export const STARTER_PACKS: Record<StarterPackId, PackDefinition> = {
  depot: DEPOT_PACK,
  cafe: CAFE_PACK,
  shop: SHOP_PACK,
  cleaning: CLEANING_PACK,
};
