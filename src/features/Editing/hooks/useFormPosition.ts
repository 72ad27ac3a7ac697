import { positionSchema, type Position } from '@favonio/domain';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

/** The `lat` and `lon` of the enclosing form, or null while either is empty or invalid. */
export function useFormPosition(): Position | null {
  const [lat, lon] = useWatch<Position, ['lat', 'lon']>({ name: ['lat', 'lon'] });
  return useMemo(() => positionSchema.safeParse({ lat, lon }).data ?? null, [lat, lon]);
}
