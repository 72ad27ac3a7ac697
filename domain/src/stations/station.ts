import { z } from 'zod';

import { creditSchema, idSchema } from '../common';
import { positionSchema } from '../geometry';
import { readingSchema } from './reading';

/** A measurement network. */
export const stationSourceSchema = z.object({ id: idSchema, name: z.string(), credit: creditSchema });
export type StationSource = z.infer<typeof stationSourceSchema>;

export const stationSchema = positionSchema.extend({
  /** `<source>-<provider's code>`, such as `meteoswiss-KLO`. */
  id: idSchema,
  name: z.string().min(1),
  altitudeM: z.int().nullable(),
  /** The id of a StationSource. */
  source: z.string(),
  /** The terrain around the station, where the source publishes it. */
  exposure: z.enum(['plain', 'valley', 'slope', 'pass', 'crest']).optional(),
  /** The preferred station at the same location. */
  duplicateOfId: idSchema.optional(),
});
export type Station = z.infer<typeof stationSchema>;

/** `reading` is the latest one, however old, or null if the station has never reported. */
export const stationWithReadingSchema = stationSchema.extend({ reading: readingSchema.nullable() });
export type StationWithReading = z.infer<typeof stationWithReadingSchema>;
