/** A provider did not answer, refused the request or sent an unusable body. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';
  readonly httpStatus: number | undefined;

  constructor(message: string, options: { httpStatus?: number; cause?: unknown } = {}) {
    super(message, options);
    this.httpStatus = options.httpStatus;
  }
}
