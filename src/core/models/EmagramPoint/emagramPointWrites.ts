import type { EmagramPoint } from '@favonio/domain';

import type { AppServices } from '@/core/services/AppServices';
import { writeThroughCache } from '@/core/writes/writeThroughCache';

import { emagramPointsQuery } from './useEmagramPoints';

export function saveEmagramPoint({ cache, repositories }: AppServices, point: EmagramPoint): Promise<void> {
  return writeThroughCache(cache, emagramPointsQuery, {
    sendRequest: () => repositories.emagramPoints.saveDocument(point),
    updated: [point],
  });
}

export function deleteEmagramPoint({ cache, repositories }: AppServices, pointId: string): Promise<void> {
  return writeThroughCache(cache, emagramPointsQuery, {
    sendRequest: () => repositories.emagramPoints.deleteDocument(pointId),
    deletedIds: [pointId],
  });
}
