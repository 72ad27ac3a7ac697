import { COUNTRY_BOUNDS } from '@favonio/domain';
import { Layer } from '@maplibre/maplibre-react-native';
import { render, screen } from '@testing-library/react-native';

import type { MapOverlay, MapSource } from '../MapOverlay';
import { NativeOverlay } from '../NativeOverlay';

function createOverlayElement(source: MapSource) {
  return (
    <NativeOverlay overlay={{ id: 'field', source, layers: [{ id: 'field-raster', type: 'raster', slot: 'chart' }] }} />
  );
}

describe('NativeOverlay', () => {
  it('gives text its own source, so that missing glyphs hide no other layer', () => {
    const overlay: MapOverlay = {
      id: 'zones',
      source: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      layers: [
        { id: 'zones-label', type: 'symbol', slot: 'labels', layout: { 'text-field': ['get', 'name'] } },
        { id: 'zones-outline', type: 'line', slot: 'lines' },
      ],
    };

    render(<NativeOverlay overlay={overlay} />);

    expect(screen.UNSAFE_getAllByType(Layer).map((layer) => layer.props)).toMatchObject([
      { id: 'zones-outline', source: 'zones' },
      { id: 'zones-label', source: 'zones-text' },
    ]);
  });

  it('mounts a new native source when the tile URL changes', () => {
    const source = { type: 'raster', tileSize: 256, minZoom: 5, maxZoom: 12 } as const;
    render(createOverlayElement({ ...source, tileUrlTemplate: 'first' }));

    screen.rerender(createOverlayElement({ ...source, tileUrlTemplate: 'second' }));

    expect(screen.root.props).toMatchObject({ id: 'field second', tiles: ['second'] });
  });

  it('keeps the native source when the image URL changes', () => {
    render(createOverlayElement({ type: 'image', url: 'file:///first.png', bounds: COUNTRY_BOUNDS }));
    const nativeSource = screen.root;

    screen.rerender(createOverlayElement({ type: 'image', url: 'file:///second.png', bounds: COUNTRY_BOUNDS }));

    expect(nativeSource.props).toMatchObject({ id: 'field', url: 'file:///second.png' });
  });
});
