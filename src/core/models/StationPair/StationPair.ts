export { createStationPairRepository } from './createStationPairRepository';
export { stationPairsQuery, useStationPairs } from './useStationPairs';
