import type { Position, Site } from '@favonio/domain';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { LocationResult } from '@/core/services/LocationService';
import { useServices } from '@/core/services/ServicesContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { selectOutlookPosition, selectOutlookSite } from './useOutlookLocation';

export type PositionFailure = 'denied' | 'unavailable';
export type LocationChooser = ReturnType<typeof useLocationChooser>;

/** The three ways to choose a location: search, map and the phone's position. */
export function useLocationChooser() {
  const { location } = useServices();
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [positionFailure, setPositionFailure] = useState<PositionFailure | null>(null);
  const pendingRequestRef = useRef<Promise<LocationResult>>(null);

  /** Also discards a pending position, which would otherwise replace a later choice. */
  function closeChooser() {
    pendingRequestRef.current = null;
    setIsLocating(false);
    Keyboard.dismiss();
    setQuery(null);
    setIsPickerOpen(false);
    setPositionFailure(null);
  }

  function chooseSite(site: Site) {
    selectOutlookSite(site);
    closeChooser();
  }

  function choosePosition(position: Position) {
    selectOutlookPosition(position);
    closeChooser();
  }

  function openPicker() {
    closeChooser();
    setIsPickerOpen(true);
  }

  async function chooseCurrentPosition() {
    closeChooser();
    setIsLocating(true);
    const request = location.requestPosition();
    pendingRequestRef.current = request;
    const result = await request;
    if (pendingRequestRef.current !== request) {
      return;
    }
    setIsLocating(false);
    if (result.status === 'found') {
      selectOutlookPosition(result.position);
    } else {
      setPositionFailure(result.status);
    }
  }

  useAndroidBack(closeChooser, { isEnabled: useIsScreenVisible() && query !== null });

  return {
    query,
    isPickerOpen,
    isLocating,
    positionFailure,
    setQuery,
    openPicker,
    closeChooser,
    chooseSite,
    choosePosition,
    chooseCurrentPosition,
  };
}
