import { FUNCTIONS_REGION } from '@favonio/domain';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real projects. */
export const DEV_PROJECT_ID = 'demo-favonio';
export const LOOPBACK_HOST = '127.0.0.1';

export interface StackAddress {
  /** The address at which the app reaches the emulators. */
  host: string;
  /** Added to every port, so that the test stack can run beside `npm run dev`. */
  portOffset: number;
}

export function getStackPorts({ portOffset }: StackAddress) {
  return {
    smtp: 2525 + portOffset,
    hub: 4400 + portOffset,
    logging: 4500 + portOffset,
    functions: 5001 + portOffset,
    sampleMap: 5055 + portOffset,
    firestore: 8080 + portOffset,
    app: 8081 + portOffset,
    auth: 9099 + portOffset,
    firestoreWebSocket: 9150 + portOffset,
    eventarc: 9299 + portOffset,
    tasks: 9499 + portOffset,
  };
}

export function getFunctionsUrl(address: StackAddress): string {
  return `http://${address.host}:${getStackPorts(address).functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getPreviewUrl(address: StackAddress): string {
  return `http://localhost:${getStackPorts(address).app}`;
}

export function getSampleMapUrl(address: StackAddress): string {
  return `http://${LOOPBACK_HOST}:${getStackPorts(address).sampleMap}`;
}
