import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/** The production configuration, with its file paths made relative to this directory. */
function readProductionConfig(projectRoot: string): ExpoConfig {
  const json = readFileSync(path.join(projectRoot, '../app.json'), 'utf8');
  return JSON.parse(json, (_key, value) => (typeof value === 'string' ? value.replace(/^\.\//, '../') : value)).expo;
}

function withCleartextTraffic(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return manifestConfig;
  });
}

/** Installs beside the released app, and may reach the emulators over HTTP. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, ios, android, ...sharedConfig } = readProductionConfig(projectRoot);
  return withCleartextTraffic({
    ...sharedConfig,
    name: `${name} Dev`,
    platforms: ['ios', 'android', 'web'],
    ios: {
      ...ios,
      bundleIdentifier: `${ios?.bundleIdentifier}.dev`,
      infoPlist: { ...ios?.infoPlist, NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
    },
    android: { ...android, package: `${android?.package}.dev` },
  });
}
