import type { OfflinePackStatus } from '@maplibre/maplibre-react-native';

type PackProgress = Pick<
  OfflinePackStatus,
  'state' | 'percentage' | 'completedResourceCount' | 'completedResourceSize'
>;

const COMPLETE_PACK: PackProgress = {
  state: 'complete',
  percentage: 100,
  completedResourceCount: 100,
  completedResourceSize: 2_000_000,
};

export const HALF_DOWNLOADED_PACK: PackProgress = {
  state: 'active',
  percentage: 50,
  completedResourceCount: 50,
  completedResourceSize: 1_000_000,
};

let packCount = 0;

/** MapLibre's native offline module. Packs complete at once unless a test overrides `getPackStatus`. */
export const fakeOfflineModule = {
  initialize: () => {},
  onProgress: () => ({ remove: () => {} }),
  onError: () => ({ remove: () => {} }),
  getPacks: async () => [],
  setPackObserver: async () => {},
  setMaximumAmbientCacheSize: async () => {},
  createPack: jest.fn(async (options: object) => ({ ...options, id: `pack-${(packCount += 1)}` })),
  getPackStatus: jest.fn(async () => COMPLETE_PACK),
  pausePackDownload: jest.fn(),
  resumePackDownload: jest.fn(),
  deletePack: jest.fn(),
  clearAmbientCache: jest.fn(),
};

export function completeOfflinePacks(): void {
  fakeOfflineModule.getPackStatus.mockResolvedValue(COMPLETE_PACK);
}

beforeEach(completeOfflinePacks);
