import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseClients, type FirebaseClients } from '../../config/createFirebaseClients';

/** The session is kept in AsyncStorage, so it survives a restart. */
export function createDeviceFirebaseClients(options: FirebaseOptions): FirebaseClients {
  return createFirebaseClients(options, getReactNativePersistence(AsyncStorage));
}
