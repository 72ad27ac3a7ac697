import * as Location from 'expo-location';
import { addNetworkStateListener } from 'expo-network';

import { createDeviceFileStorage } from '../device/createDeviceFileStorage';
import { createDeviceLocationService } from '../device/createDeviceLocationService';
import { createDeviceNetworkService } from '../device/createDeviceNetworkService';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 46.7, longitude: 7.8 } })),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));

describe('createDeviceFileStorage', () => {
  const storage = createDeviceFileStorage();

  it('replaces a file in a directory that it creates', async () => {
    await storage.writeFile('briefing/snapshot.json', 'old');

    await storage.writeFile('briefing/snapshot.json', 'new');

    expect(await storage.readText('briefing/snapshot.json')).toBe('new');
  });

  it('lists files with their sizes', async () => {
    await storage.writeFile('downloads/frames/first', new Uint8Array(3));

    expect(await storage.listFiles('downloads/frames')).toMatchObject([
      { path: 'downloads/frames/first', sizeBytes: 3 },
    ]);
  });

  it('reads null after a file is deleted', async () => {
    await storage.writeFile('queries/sites', 'stored');

    await storage.deleteFile('queries/sites');

    expect(await storage.readBytes('queries/sites')).toBeNull();
  });
});

describe('createDeviceLocationService', () => {
  const location = createDeviceLocationService();

  it('returns the position', async () => {
    expect(await location.requestPosition()).toEqual({ status: 'found', position: { lat: 46.7, lon: 7.8 } });
  });

  it('reports a denied permission', async () => {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockImplementationOnce(jest.fn().mockResolvedValue({ granted: false }));

    expect(await location.requestPosition()).toEqual({ status: 'denied' });
  });

  it('reports disabled location services as unavailable', async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValueOnce(new Error('Location services are disabled'));

    expect(await location.requestPosition()).toEqual({ status: 'unavailable' });
  });
});

describe('createDeviceNetworkService', () => {
  it.each([
    [{ isConnected: false }, false],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: true }, true],
  ])('for the network state %p is online: %p', (networkState, expected) => {
    const network = createDeviceNetworkService();

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0](networkState);

    expect(network.isOnline()).toBe(expected);
  });
});
