import { DateTime } from 'luxon';
import { z } from 'zod';

import { ProviderError } from '../ProviderError';
import type { RadarFile } from '../RadarProvider';

/** `rzc`, year, day of year and HHMM in UTC. The two characters after them change when a radar is out of service. */
const FILE_NAME_PATTERN = /^rzc(\d{9})[a-z0-9]{2}\.\d{3}\.h5$/i;

const stacItemSchema = z.object({ assets: z.record(z.string(), z.unknown()) });

/** The precipitation-rate files in the STAC item of one day. */
export function parseRadarListing(body: unknown): RadarFile[] {
  const result = stacItemSchema.safeParse(body);
  if (!result.success) {
    throw new ProviderError(`The radar listing is not a STAC item: ${z.prettifyError(result.error)}`);
  }
  return Object.keys(result.data.assets).flatMap((name) => {
    const timestamp = FILE_NAME_PATTERN.exec(name)?.[1] ?? '';
    const dateTime = DateTime.fromFormat(timestamp, 'yyoooHHmm', { zone: 'utc' });
    return dateTime.isValid ? { name, time: dateTime.toMillis() } : [];
  });
}
