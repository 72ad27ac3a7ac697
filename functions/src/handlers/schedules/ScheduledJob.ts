import type { MemoryOption } from 'firebase-functions/options';

export interface ScheduledJob {
  /** The name of the deployed function. */
  name: string;
  /** `dailyAt` is HH:mm in Europe/Zurich. */
  schedule: { intervalMinutes: number } | { dailyAt: string };
  timeoutSeconds: number;
  memory: MemoryOption;
  run(): Promise<void>;
}
