import { positionSchema, type Position } from '@favonio/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

const siteLocationSchema = positionSchema.extend({ altitudeM: z.number(), status: z.string() });

/** A site or a station. */
export interface ForecastLocation extends Position {
  id: string;
  altitudeM: number | null;
}

/** A token that changes with every write to a site. It costs one read. */
export async function readSiteChangeToken(firestore: Firestore): Promise<string> {
  const snapshot = await firestore.collection('sites').orderBy('updatedAt', 'desc').limit(1).select().get();
  return snapshot.docs[0]?.updateTime.valueOf() ?? '';
}

/** Every take-off and landing that is not retired. */
export async function readSiteLocations(firestore: Firestore): Promise<ForecastLocation[]> {
  const snapshot = await firestore.collection('sites').select('lat', 'lon', 'altitudeM', 'status').get();
  return snapshot.docs.flatMap((document) => {
    const site = siteLocationSchema.safeParse(document.data()).data;
    return site && site.status !== 'retired' ? { ...site, id: document.id } : [];
  });
}
