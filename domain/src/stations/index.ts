export * from './reading';
export * from './station';
export * from './stationPair';
