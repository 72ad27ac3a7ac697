/** The backend was not reached, or did not answer in time. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** The API answered with an error status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;

  constructor(path: string, status: number) {
    super(`GET ${path} returned HTTP ${status}`);
    this.status = status;
  }
}
