import { DEV_PROJECT_ID, getStackPorts } from '../stackAddresses';
import type { StackSettings } from './StackSettings';

/** Keeps the Firebase and Expo CLIs off the network. */
export const OFFLINE_CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Points the Admin SDK, the app bundle and the tests at a running stack. */
export function createStackEnvironment(settings: StackSettings): Record<string, string> {
  const ports = getStackPorts(settings);
  return {
    ...OFFLINE_CLI_ENVIRONMENT,
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${settings.host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${settings.host}:${ports.auth}`,
    STACK_SETTINGS: JSON.stringify(settings),
    EXPO_PUBLIC_STACK_HOST: settings.host,
    EXPO_PUBLIC_STACK_PORT_OFFSET: String(settings.portOffset),
    EXPO_PUBLIC_STACK_ID: String(settings.startTimeMs),
  };
}
