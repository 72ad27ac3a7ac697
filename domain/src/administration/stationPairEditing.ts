import { getPairCompatibility, stationPairInputSchema, type StationPair, type StationWithReading } from '../stations';

type StationIds = Pick<StationPair, 'northStationId' | 'southStationId'>;

/** The stations that can form a pair with `partner`. Without a partner's pressure, all that report a pressure. */
export function listPairableStations(
  stations: StationWithReading[],
  partner: StationWithReading | undefined,
): StationWithReading[] {
  return stations.filter(({ id, reading }) => {
    const partnerReading = partner?.reading?.pressureReduction ? partner.reading : reading;
    return id !== partner?.id && getPairCompatibility(partnerReading, reading) === 'compatible';
  });
}

/**
 * Also requires compatible stations in the right order, since swapped ones would name the Föhn backwards. The stations
 * of `savedPair` count as compatible, so that an outage does not block other edits.
 */
export function createStationPairFormSchema(stations: StationWithReading[], savedPair: StationIds | undefined) {
  function findStations({ northStationId, southStationId }: StationIds) {
    return {
      north: stations.find(({ id }) => id === northStationId),
      south: stations.find(({ id }) => id === southStationId),
    };
  }

  function hasCompatibleStations(pair: StationIds): boolean {
    if (pair.northStationId === savedPair?.northStationId && pair.southStationId === savedPair.southStationId) {
      return true;
    }
    const { north, south } = findStations(pair);
    return getPairCompatibility(north?.reading ?? null, south?.reading ?? null) === 'compatible';
  }

  function hasNorthStationFirst(pair: StationIds): boolean {
    const { north, south } = findStations(pair);
    return !north || !south || north.lat >= south.lat;
  }

  return stationPairInputSchema
    .refine(hasCompatibleStations, {
      path: ['southStationId'],
      error: 'northStationId and southStationId must report a pressure with the same pressureReduction',
    })
    .refine(hasNorthStationFirst, {
      path: ['northStationId'],
      error: 'The lat of northStationId must not be less than the lat of southStationId',
    });
}

/** The sortIndex of the pair with `pairId`, or the one after the last pair if there is none. */
export function getSortIndex(pairs: StationPair[], pairId: string): number {
  const existingPair = pairs.find(({ id }) => id === pairId);
  return existingPair?.sortIndex ?? Math.max(-1, ...pairs.map((pair) => pair.sortIndex)) + 1;
}

/** Moves one pair to `targetIndex` and renumbers the list from 0. Returns only the pairs whose sortIndex changed. */
export function moveStationPair(sortedPairs: StationPair[], pair: StationPair, targetIndex: number): StationPair[] {
  const otherPairs = sortedPairs.filter(({ id }) => id !== pair.id);
  const reorderedPairs = [...otherPairs.slice(0, targetIndex), pair, ...otherPairs.slice(targetIndex)];
  return reorderedPairs.flatMap((reorderedPair, sortIndex) =>
    reorderedPair.sortIndex === sortIndex ? [] : { ...reorderedPair, sortIndex },
  );
}
