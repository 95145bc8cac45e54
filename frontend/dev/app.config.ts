/** The Expo project of the browser preview. It exists to give `App` a second entry point. */
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Stepwell preview',
  slug: 'stepwell-preview',
  platforms: ['web'],
  web: { output: 'single' },
  extra: { apiPort: process.env.PORT ?? '4000' },
};

export default config;
