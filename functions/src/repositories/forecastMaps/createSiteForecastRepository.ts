import { siteForecastsSchema, type SiteForecasts } from '@favonio/domain';
import { range } from 'd3-array';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createVersionedChunkRepository, type Chunk, type PublishedVersion } from '../createVersionedChunkRepository';

/** A series of 51 hours and its id take about 430 bytes, which keeps a chunk under its size limit. */
const SERIES_COUNT_PER_CHUNK = 2000;

const manifestSchema = siteForecastsSchema.omit({ seriesById: true }).extend({ chunkIds: z.array(z.string()) });
const seriesEntriesSchema = z.array(z.tuple([z.string(), z.string()]));

export type LocationKind = 'sites' | 'stations';
/** A location's id and its encoded hours. */
export type SeriesEntry = [id: string, series: string];
type SiteForecastVersion = PublishedVersion<z.infer<typeof manifestSchema>>;

interface SiteForecastRepository {
  readCurrentVersion(): Promise<SiteForecastVersion | null>;
  readForecasts(version: SiteForecastVersion, kind: LocationKind): Promise<SiteForecasts>;
  publishForecasts(
    version: string,
    header: Omit<SiteForecasts, 'seriesById'>,
    entriesByKind: Record<LocationKind, SeriesEntry[]>,
  ): Promise<void>;
}

function createChunks(kind: LocationKind, entries: SeriesEntry[]): Chunk[] {
  return range(0, entries.length, SERIES_COUNT_PER_CHUNK).map((startIndex) => ({
    id: `${kind}_${startIndex}`,
    bytes: Buffer.from(JSON.stringify(entries.slice(startIndex, startIndex + SERIES_COUNT_PER_CHUNK))),
  }));
}

export function createSiteForecastRepository(firestore: Firestore): SiteForecastRepository {
  const repository = createVersionedChunkRepository(firestore, 'siteForecasts', manifestSchema);

  async function readEntries(version: string, chunkId: string): Promise<SeriesEntry[]> {
    return seriesEntriesSchema.parse(JSON.parse(String(await repository.readChunk(version, chunkId))));
  }

  return {
    readCurrentVersion: repository.readCurrentVersion,

    async readForecasts({ version, manifest: { chunkIds, ...header } }, kind) {
      const kindChunkIds = chunkIds.filter((chunkId) => chunkId.startsWith(kind));
      const entries = await Promise.all(kindChunkIds.map((chunkId) => readEntries(version, chunkId)));
      return { ...header, seriesById: Object.fromEntries(entries.flat()) };
    },

    async publishForecasts(version, header, { sites, stations }) {
      const chunks = [...createChunks('sites', sites), ...createChunks('stations', stations)];
      const chunkIds = chunks.map((chunk) => chunk.id);
      await repository.writeChunks(version, chunks);
      await repository.publishVersion(version, { ...header, chunkIds }, chunkIds);
    },
  };
}
