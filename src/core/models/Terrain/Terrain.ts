export { listTerrainDownloads, terrainManifestQuery } from './terrainQueries';
export { useTerrainHeight } from './useTerrainHeight';
