export * from './airspace';
export * from './airspaceColumn';
export * from './airspaceIndex';
export * from './airspaceLimit';
export * from './airspaceVolume';
export * from './coordinates';
export * from './findCoverage';
export * from './zoneDataset';
