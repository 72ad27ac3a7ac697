import { z } from 'zod';

export const stackSettingsSchema = z.object({
  host: z.string(),
  portOffset: z.int(),
  /** Holds the generated Firebase configuration, the functions bundle, logs and received mail. */
  buildDirectory: z.string(),
  /** The backend's clock minus the system clock. */
  clockOffsetMs: z.number(),
  /** The backend's time at start-up. The sample weather's first day is the day of this instant. */
  startTimeMs: z.number(),
  dataSource: z.discriminatedUnion('type', [
    z.object({ type: z.literal('samples') }),
    z.object({ type: z.literal('recordings'), directory: z.string() }),
    z.object({ type: z.literal('live') }),
  ]),
});
export type StackSettings = z.infer<typeof stackSettingsSchema>;

/** The file beside the functions bundle from which the dev entry point reads the settings. */
export const STACK_SETTINGS_FILE_NAME = 'stackSettings.json';
