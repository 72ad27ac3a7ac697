import { getGlyphUrlTemplate } from '@favonio/domain';

import { MAP_SLOTS, type MapSlot } from './MapOverlay';

export const BACKGROUND_LAYER_ID = 'background';

/** Shows where no tile is available. It matches the base map's paper colour, which the dark theme dims. */
export function getBackgroundColor(isDarkTheme: boolean): string {
  return isDarkTheme ? '#9E9E94' : '#F5F5EB';
}

/** The invisible layer below which a slot's layers are inserted. */
export function getSlotAnchorId(slot: MapSlot): string {
  return `slot-${slot}`;
}

/** Changing the style reloads the whole map, so it holds only what never changes. */
export function createMapStyle(functionsUrl: string) {
  const slotAnchors = MAP_SLOTS.map(
    (slot) => ({ id: getSlotAnchorId(slot), type: 'background', layout: { visibility: 'none' } }) as const,
  );
  const background = {
    id: BACKGROUND_LAYER_ID,
    type: 'background',
    paint: { 'background-color': getBackgroundColor(false) },
  } as const;
  return {
    version: 8 as const,
    glyphs: getGlyphUrlTemplate(functionsUrl),
    sources: {},
    layers: [background, ...slotAnchors],
  };
}
