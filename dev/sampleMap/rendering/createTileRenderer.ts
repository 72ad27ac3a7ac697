import { TILE_LAYERS, type TileAddress, type TileLayerId } from '@favonio/domain';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import type { Geography } from '../geography/readGeography';
import type { Terrain } from '../terrain/createTerrain';
import { createLabelRenderer } from './createLabelRenderer';
import { createVectorRenderer } from './createVectorRenderer';
import { drawContours } from './drawContours';
import { drawFederalAreas, drawGliderChart } from './drawOverlays';
import { drawRelief } from './drawRelief';
import { sampleTile } from './sampleTile';
import { getTileViewport, IMAGE_SIZE_PX, type TileViewport } from './tileViewport';

const JPEG_QUALITY = 90;

type DrawLayer = (context: SKRSContext2D, viewport: TileViewport) => void | Promise<void>;

function removeSaturation(context: SKRSContext2D): void {
  context.globalCompositeOperation = 'saturation';
  context.fillStyle = 'grey';
  context.fillRect(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
}

/** Returns a function that renders one tile in its layer's image format. */
export function createTileRenderer(geography: Geography, terrain: Terrain) {
  const drawVectors = createVectorRenderer(geography);
  const drawLabels = createLabelRenderer(geography);

  function drawBaseMap(context: SKRSContext2D, viewport: TileViewport): void {
    const samples = sampleTile(terrain, viewport);
    drawRelief(context, samples, terrain);
    drawContours(context, samples);
    drawVectors(context, viewport);
    drawLabels(context, viewport);
  }

  const drawFunctions: Record<TileLayerId, DrawLayer> = {
    nationalMap: drawBaseMap,
    greyMap(context, viewport) {
      drawBaseMap(context, viewport);
      removeSaturation(context);
    },
    gliderChart: drawGliderChart,
    restZones: (context, viewport) => drawFederalAreas(context, viewport, 'restZone'),
    huntingBans: (context, viewport) => drawFederalAreas(context, viewport, 'huntingBan'),
  };

  return async (layerId: TileLayerId, tile: TileAddress): Promise<Buffer> => {
    const canvas = createCanvas(IMAGE_SIZE_PX, IMAGE_SIZE_PX);
    await drawFunctions[layerId](canvas.getContext('2d'), getTileViewport(tile));
    return TILE_LAYERS[layerId].format === 'jpeg' ? canvas.encode('jpeg', JPEG_QUALITY) : canvas.encode('png');
  };
}
