import type { Credit, Obstacle } from '@favonio/domain';

export interface ObstacleRegister {
  etag: string | null;
  /** The iteration rejects if the register is damaged, which can show as late as after the last obstacle. */
  obstacles: AsyncIterable<Obstacle>;
}

export interface ObstacleProvider {
  credit: Credit;
  /** Resolves with null if the register still has `etag`. */
  fetchRegister(etag: string | null): Promise<ObstacleRegister | null>;
}
