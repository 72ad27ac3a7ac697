import type { Position } from '@favonio/domain';

import { useAppNavigation } from '@/core/navigation/useAppNavigation';

/** Returns a function that goes back to the live map and, given a position, moves it there. */
export function useShowOnMap(): (position?: Position) => void {
  const navigation = useAppNavigation();
  return (position) =>
    navigation.popTo('Tabs', { screen: 'LiveMap', params: position && { lat: position.lat, lon: position.lon } });
}
