import type { Bounds, Position } from '../geometry';
import { listTilesInBounds, unprojectFromMercator } from '../tiles';
import { convertVectorToWind, type Wind } from '../wind';
import { sampleWindField, type Field } from './field';

/** The map's world is 512 dp wide at zoom 0, so the tiles of a zoom this much higher are about 38 dp wide. */
const LATTICE_ZOOM_OFFSET = 3.75;
/** The lattice changes only in these steps, so that arrows stay in place while the map is panned. */
const ZOOM_STEP = 0.5;

/** The wind on an evenly spaced lattice over the visible part of the field. Missing cells get no arrow. */
export function listWindArrows(field: Field, viewport: { bounds: Bounds; zoom: number }): (Position & Wind)[] {
  const latticeZoom = Math.round(viewport.zoom / ZOOM_STEP) * ZOOM_STEP + LATTICE_ZOOM_OFFSET;
  return listTilesInBounds(viewport.bounds, latticeZoom).flatMap(({ x, y }) => {
    const position = unprojectFromMercator({ x: x + 0.5, y: y + 0.5 }, latticeZoom);
    const vector = sampleWindField(field, position);
    return vector ? { ...position, ...convertVectorToWind(vector) } : [];
  });
}
