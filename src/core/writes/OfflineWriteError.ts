/** A write was not sent. After a ConnectionError, in contrast, the write may still reach the backend. */
export class OfflineWriteError extends Error {
  override readonly name = 'OfflineWriteError';

  constructor() {
    super('The write was not sent because the device is offline');
  }
}
