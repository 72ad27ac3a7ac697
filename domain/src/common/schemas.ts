import { z } from 'zod';

export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/);

/** An instant, in milliseconds since the Unix epoch. */
export const epochMsSchema = z.number().nonnegative();

/** A calendar day in Europe/Zurich, as YYYY-MM-DD. Such strings sort chronologically. */
export const isoDateSchema = z.iso.date();
export type IsoDate = z.infer<typeof isoDateSchema>;

/** The attribution that a data source requires. */
export const creditSchema = z.object({ text: z.string(), url: z.string().nullable() });
export type Credit = z.infer<typeof creditSchema>;
