import { z } from 'zod';

import { emagramPointInputSchema } from '../emagram';
import { POINT_FORECAST_BOUNDS } from '../meteorology';
import { clubInputSchema } from '../sites';

/** A blank website field means that the club has none. */
export const clubFormSchema = clubInputSchema.extend({
  websiteUrl: z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : text))
    .pipe(clubInputSchema.shape.websiteUrl),
});

/** The backend has no profile for a point outside the forecast region. */
export const emagramPointFormSchema = emagramPointInputSchema.extend({
  lat: z.number().min(POINT_FORECAST_BOUNDS.south).max(POINT_FORECAST_BOUNDS.north),
  lon: z.number().min(POINT_FORECAST_BOUNDS.west).max(POINT_FORECAST_BOUNDS.east),
});
