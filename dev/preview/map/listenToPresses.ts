import type { Map, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const LONG_PRESS_MS = 500;

type PointerEvent = MapMouseEvent | MapTouchEvent;

interface PressListeners {
  onPress: (event: PointerEvent) => void;
  onLongPress: (event: PointerEvent) => void;
}

/** A long press is a held mouse button, a held touch or a right click. */
export function listenToPresses(map: Map, { onPress, onLongPress }: PressListeners): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;

  function cancelTimer() {
    clearTimeout(timer);
  }

  function reportLongPress(event: PointerEvent) {
    cancelTimer();
    if (!isLongPress) {
      isLongPress = true;
      onLongPress(event);
    }
  }

  function startTimer(event: PointerEvent) {
    cancelTimer();
    isLongPress = false;
    timer = setTimeout(() => reportLongPress(event), LONG_PRESS_MS);
  }

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  map.on('contextmenu', reportLongPress);
  map.on('click', (event) => {
    if (!isLongPress) {
      onPress(event);
    }
  });
  for (const eventType of ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove'] as const) {
    map.on(eventType, cancelTimer);
  }
}
