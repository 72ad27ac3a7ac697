import type { Bounds, Position } from '@favonio/domain';
import { mean } from 'd3-array';
import sharp from 'sharp';

/** Written out here, so that the tests do not share the renderer's projection code. */
function calculateMercatorY(latDeg: number): number {
  return Math.log(Math.tan(Math.PI / 4 + (latDeg * Math.PI) / 360));
}

/** Reads a frame as a map does: stretched linearly in Web Mercator between `bounds`. */
export async function decodeFrameImage(png: Buffer, { west, south, east, north }: Bounds) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });

  function projectToPixel({ lat, lon }: Position) {
    const northY = calculateMercatorY(north);
    return {
      x: (info.width * (lon - west)) / (east - west),
      y: (info.height * (northY - calculateMercatorY(lat))) / (northY - calculateMercatorY(south)),
    };
  }

  function getRgba(position: Position): Buffer {
    const { x, y } = projectToPixel(position);
    const offset = 4 * (Math.floor(y) * info.width + Math.floor(x));
    return data.subarray(offset, offset + 4);
  }

  return {
    isTransparent: (position: Position) => getRgba(position)[3] === 0,

    /** `color` is #RRGGBB. The palette encoder can shift each channel by 1. */
    hasColor: (position: Position, color: string) =>
      Buffer.from(color.slice(1), 'hex').every(
        (byte, index) => Math.abs(byte - getRgba(position).readUint8(index)) <= 1,
      ),

    /** The distance from `position` to the centroid of all pixels that are not transparent. */
    measureCentroidDistancePx(position: Position): number {
      const pixelIndexes: number[] = [];
      for (let pixelIndex = 0; pixelIndex < info.width * info.height; pixelIndex += 1) {
        if (data[4 * pixelIndex + 3] !== 0) {
          pixelIndexes.push(pixelIndex);
        }
      }
      const { x, y } = projectToPixel(position);
      const centroidX = mean(pixelIndexes, (pixelIndex) => (pixelIndex % info.width) + 0.5) ?? NaN;
      const centroidY = mean(pixelIndexes, (pixelIndex) => Math.floor(pixelIndex / info.width) + 0.5) ?? NaN;
      return Math.hypot(centroidX - x, centroidY - y);
    },
  };
}
