import type { Position } from '@favonio/domain';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NO_PADDING } from '@/components/map/cameraMovement';
import { size } from '@/constants/layout';

import type { LiveMapCamera } from './useLiveMapCamera';

/** The share of the window's height that the airspace sheet can cover. */
const SHEET_HEIGHT_FRACTION = 0.7;

/** Holds the long-pressed position, and keeps it visible above the airspace sheet. */
export function useAirspaceQuery({ viewport, moveCamera }: LiveMapCamera) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [queryPosition, setQueryPosition] = useState<Position | null>(null);

  function openQuery(position: Position) {
    const coveredHeight = Math.round(windowHeight * SHEET_HEIGHT_FRACTION - size.tabBar - insets.bottom);
    void impactAsync(ImpactFeedbackStyle.Medium);
    setQueryPosition(position);
    moveCamera({ center: position, padding: { ...NO_PADDING, top: Math.round(insets.top), bottom: coveredHeight } });
  }

  function closeQuery() {
    if (queryPosition !== null) {
      setQueryPosition(null);
      moveCamera({ center: viewport?.center ?? queryPosition });
    }
  }

  return { queryPosition, openQuery, closeQuery };
}
