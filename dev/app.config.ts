import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Favonio',
  slug: 'favonio',
  version: '1.0.0',
  scheme: 'favonio',
  userInterfaceStyle: 'automatic',
};

export default config;
