/** Deep links of the `stepwell` URL scheme. */

import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['stepwell://'],
  config: {
    // Puts the tabs below a screen that a link opens on a cold start, so that Back has a target.
    initialRouteName: 'Main',
    screens: {
      AssetDetail: 'assets/:assetId',
      TaskDetail: 'tasks/:taskId',
    },
  },
};
