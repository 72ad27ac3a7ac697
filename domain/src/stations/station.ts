import { z } from 'zod';

import { idSchema } from '../common';
import { positionSchema } from '../geometry';

export const stationSchema = positionSchema.extend({
  /** `<source>-<provider's code>`, such as `meteoswiss-KLO`. */
  id: idSchema,
  name: z.string().min(1),
  altitudeM: z.int().nullable(),
  source: z.string(),
});
export type Station = z.infer<typeof stationSchema>;
