import type { Feature } from 'geojson';

import { handleMapPress } from '../handleMapPress';
import { createPointFeature } from '../mapCoordinates';
import type { MapOverlay } from '../MapOverlay';

const POSITION = { lat: 46.7, lon: 7.8 };

function createOverlay(id: string): MapOverlay {
  return {
    id,
    source: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    layers: [{ id, type: 'circle', slot: 'points' }],
    isPressable: id !== 'airspace',
  };
}

async function pressAbove(featuresByLayerId: Record<string, Feature[]>) {
  const listeners = { moveCamera: jest.fn(), onPress: jest.fn(), onFeaturePress: jest.fn() };
  await handleMapPress(
    {
      moveCamera: listeners.moveCamera,
      getZoom: async () => 5.8,
      queryFeatures: async (_box, layerIds) => layerIds.flatMap((layerId) => featuresByLayerId[layerId] ?? []),
    },
    { position: POSITION, point: [100, 100] },
    { ...listeners, overlays: ['sites', 'stations', 'airspace'].map(createOverlay) },
  );
  return listeners;
}

describe('handleMapPress', () => {
  it('reports the nearest of several features', async () => {
    const { onFeaturePress } = await pressAbove({
      sites: [createPointFeature({ lat: 46.71, lon: 7.8 }, { id: 'far' })],
      stations: [createPointFeature({ lat: 46.701, lon: 7.8 }, { id: 'near' })],
    });

    expect(onFeaturePress).toHaveBeenCalledWith({ overlayId: 'stations', properties: { id: 'near' } });
  });

  it('zooms into a cluster', async () => {
    const { moveCamera, onFeaturePress } = await pressAbove({
      sites: [createPointFeature(POSITION, { cluster: true })],
    });

    expect(moveCamera).toHaveBeenCalledWith({ center: POSITION, zoom: 8 });
    expect(onFeaturePress).not.toHaveBeenCalled();
  });

  it('reports the position when no pressable feature is hit', async () => {
    const { onPress } = await pressAbove({ airspace: [createPointFeature(POSITION, { id: 'zone' })] });

    expect(onPress).toHaveBeenCalledWith(POSITION);
  });
});
