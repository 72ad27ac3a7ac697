import type { Map } from 'maplibre-gl';

const POLL_INTERVAL_MS = 300;

/** Reports whether the map has drawn everything that it has requested. */
export function listenToIdleState(map: Map, onChange: (isIdle: boolean) => void): void {
  let isIdle = false;

  function setIdle(value: boolean) {
    isIdle = value;
    onChange(value);
  }

  // `idle` fires only after a frame, and a tile that fails does not request one.
  const timer = setInterval(() => {
    if (!isIdle && map.areTilesLoaded()) {
      map.triggerRepaint();
    }
  }, POLL_INTERVAL_MS);

  map.on('idle', () => setIdle(true));
  map.on('remove', () => clearInterval(timer));
  for (const eventType of ['dataloading', 'styledata', 'movestart'] as const) {
    map.on(eventType, () => setIdle(false));
  }
}
