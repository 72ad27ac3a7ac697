import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Geography } from '../geography/readGeography';
import { createLabels, type Label } from './createLabels';
import { IMAGE_SIZE_PX, type TileViewport } from './tileViewport';

const MIN_SPACING_PX = { horizontal: 30, vertical: 62 };
/** A tile also draws the labels this far beyond its edges, so that none is cut off. */
const OVERDRAW_PX = 200;
const HALO_COLOR = '#fcfcf8d9';
const HALO_WIDTH_PX = 4.5;

/** Selects labels for the whole country, so that neighbouring tiles agree. */
function selectLabels(context: SKRSContext2D, labels: Label[], { zoom, sizeCells }: TileViewport): Label[] {
  const pixelsPerCell = IMAGE_SIZE_PX / sizeCells;
  const minPriority = 100_000 / 3 ** (zoom - 7);
  const selectedLabels: (Label & { widthPx: number })[] = [];

  for (const label of labels.filter(({ priority }) => priority >= minPriority)) {
    context.font = label.font;
    const widthPx = context.measureText(label.text).width;
    const hasCollision = selectedLabels.some(
      (other) =>
        Math.abs(other.y - label.y) * pixelsPerCell < MIN_SPACING_PX.vertical &&
        Math.abs(other.x - label.x) * pixelsPerCell < (other.widthPx + widthPx) / 2 + MIN_SPACING_PX.horizontal,
    );
    if (!hasCollision) {
      selectedLabels.push({ ...label, widthPx });
    }
  }
  return selectedLabels;
}

function drawTextWithHalo(context: SKRSContext2D, text: string, offsetPx: number): void {
  context.strokeText(text, 0, offsetPx);
  context.fillText(text, 0, offsetPx);
}

function drawLabel(context: SKRSContext2D, label: Label, xPx: number, yPx: number): void {
  context.save();
  context.translate(xPx, yPx);
  context.rotate(label.rotationRad ?? 0);
  context.font = label.font;
  context.fillStyle = label.color;
  context.strokeStyle = HALO_COLOR;
  context.lineWidth = HALO_WIDTH_PX;
  context.lineJoin = 'round';
  context.textAlign = 'center';

  if (label.dotRadiusPx === undefined) {
    context.fillText(label.text, 0, 7);
  } else {
    context.beginPath();
    context.arc(0, 0, label.dotRadiusPx, 0, 2 * Math.PI);
    context.stroke();
    context.fill();
    drawTextWithHalo(context, label.text, -12);
  }
  if (label.caption) {
    drawTextWithHalo(context, label.caption, 26);
  }
  context.restore();
}

/** Returns a function that draws the names of towns, peaks and lakes. */
export function createLabelRenderer(geography: Geography) {
  const allLabels = createLabels(geography);
  const labelsByZoom = new Map<number, Label[]>();

  return (context: SKRSContext2D, viewport: TileViewport): void => {
    const labels = labelsByZoom.get(viewport.zoom) ?? selectLabels(context, allLabels, viewport);
    labelsByZoom.set(viewport.zoom, labels);

    const pixelsPerCell = IMAGE_SIZE_PX / viewport.sizeCells;
    for (const label of labels) {
      const xPx = (label.x - viewport.left) * pixelsPerCell;
      const yPx = (label.y - viewport.top) * pixelsPerCell;
      if (Math.min(xPx, yPx) > -OVERDRAW_PX && Math.max(xPx, yPx) < IMAGE_SIZE_PX + OVERDRAW_PX) {
        drawLabel(context, label, xPx, yPx);
      }
    }
  };
}
