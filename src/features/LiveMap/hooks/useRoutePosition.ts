import { positionSchema, type Position } from '@favonio/domain';
import { useEffect, useEffectEvent } from 'react';

import type { TabScreenProps } from '@/core/navigation/routes';

/** Calls `onPosition` whenever another screen or a link passes a valid `lat` and `lon`. */
export function useRoutePosition(
  { route, navigation }: TabScreenProps<'LiveMap'>,
  onPosition: (position: Position) => void,
): void {
  // The parameters are cleared so that the same position can be requested again.
  const consumePosition = useEffectEvent((position: Position) => {
    onPosition(position);
    navigation.setParams({ lat: undefined, lon: undefined });
  });

  useEffect(() => {
    const position = positionSchema.safeParse(route.params).data;
    if (position) {
      consumePosition(position);
    }
  }, [route.params]);
}
