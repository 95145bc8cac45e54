/** Deep links of the `stepwell` URL scheme. */

import type { LinkingOptions } from '@react-navigation/native';

import type { HomeRouteName } from '../hooks/useHomeRouteName';
import type { RootStackParamList } from './types';

export function createLinking(homeRouteName: HomeRouteName): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['stepwell://'],
    config: {
      // Lies below a screen that a link opens on a cold start, so that Back has a target.
      initialRouteName: homeRouteName,
      screens: {
        AssetDetail: 'assets/:assetId',
        EmailLink: 'email-link',
        TaskDetail: 'tasks/:taskId',
      },
    },
  };
}
