export { usePairMeasurement, usePairSeries } from './pairHooks';
export { useStation, useStations, useStationSources } from './stationHooks';
export { createStationHistoryQuery, stationsQuery } from './stationQueries';
export { useStationHistory } from './useStationHistory';
