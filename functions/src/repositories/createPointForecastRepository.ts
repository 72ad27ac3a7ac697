import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

export interface StoredForecast<Forecast> {
  forecast: Forecast;
  fetchedAtMs: number;
}

/** The forecast is JSON text, because Firestore refuses nested arrays. */
const documentSchema = z.object({ payload: z.string(), fetchedAtMs: z.number() });

/** The last good Föhn forecast, and the last good profile and outlook of each cell. */
export function createPointForecastRepository<Forecast>(firestore: Firestore, forecastSchema: z.ZodType<Forecast>) {
  const collection = firestore.collection('pointForecasts');

  return {
    /** Null if the document is absent or has another release's format. */
    async readForecast(documentId: string): Promise<StoredForecast<Forecast> | null> {
      const snapshot = await collection.doc(documentId).get();
      const document = documentSchema.safeParse(snapshot.data()).data;
      if (!document) {
        return null;
      }
      const result = forecastSchema.safeParse(JSON.parse(document.payload));
      return result.success ? { forecast: result.data, fetchedAtMs: document.fetchedAtMs } : null;
    },

    async writeForecast(documentId: string, { forecast, fetchedAtMs }: StoredForecast<Forecast>): Promise<void> {
      await collection.doc(documentId).set({ payload: JSON.stringify(forecast), fetchedAtMs });
    },
  };
}
