/** Filters assets by name and location. */
import type { Asset } from '../api';
import { filterBySearchText } from './search';

export function searchAssets(assets: readonly Asset[], searchText: string): readonly Asset[] {
  return filterBySearchText(assets, searchText, ({ name, location }) => `${name} ${location}`);
}
