export { listObstacleDownloads, obstacleManifestQuery } from './obstacleQueries';
export { useObstacleCells } from './useObstacleCells';
