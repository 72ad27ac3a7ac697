import type { Map } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { MapOverlay } from '@/components/map/MapOverlay';

import { loadOverlayImages } from './loadOverlayImages';
import { syncOverlays } from './syncOverlays';

/** Mounts the overlays once their images have loaded. Returns true while the map holds exactly these overlays. */
export function usePreviewOverlays(loadedMap: Map | null, overlays: MapOverlay[]): boolean {
  const mountedOverlaysRef = useRef<MapOverlay[]>([]);
  const [mountedOverlays, setMountedOverlays] = useState<MapOverlay[]>([]);
  const areMounted = shallow(mountedOverlays, overlays);

  useEffect(() => {
    if (loadedMap === null || areMounted) {
      return undefined;
    }
    let isCurrent = true;
    void loadOverlayImages(loadedMap, overlays).then(() => {
      if (isCurrent) {
        syncOverlays(loadedMap, mountedOverlaysRef.current, overlays);
        mountedOverlaysRef.current = overlays;
        setMountedOverlays(overlays);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [loadedMap, overlays, areMounted]);

  return areMounted;
}
