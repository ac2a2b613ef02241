import type { ExpoConfig } from 'expo/config';

import appConfig from '../../app/app.json';

// The app's own config, with its asset paths made relative to this directory.
const rebasedConfig = JSON.stringify(appConfig.expo).replaceAll('"./assets/', '"../../app/assets/');

export default {
  ...(JSON.parse(rebasedConfig) as ExpoConfig),
  slug: 'ruisetu-dev',
} satisfies ExpoConfig;
