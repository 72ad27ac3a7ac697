import type { Logger } from '@functions/Logger';

interface LogEntry {
  level: keyof Logger;
  message: string;
  details?: object;
}

export class FakeLogger implements Logger {
  readonly entries: LogEntry[] = [];

  info(message: string, details?: object): void {
    this.entries.push({ level: 'info', message, details });
  }

  warn(message: string, details?: object): void {
    this.entries.push({ level: 'warn', message, details });
  }

  error(message: string, details?: object): void {
    this.entries.push({ level: 'error', message, details });
  }

  /** All messages and details, for substring assertions. */
  getText(): string {
    return JSON.stringify(this.entries);
  }
}
