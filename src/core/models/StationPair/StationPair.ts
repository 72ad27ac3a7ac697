export { createStationPairRepository } from './createStationPairRepository';
export { deleteStationPair, saveStationPair, saveStationPairOrder } from './stationPairWrites';
export { stationPairsQuery, useStationPairs } from './useStationPairs';
