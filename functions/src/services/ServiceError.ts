export type ServiceErrorCode = 'invalidRequest' | 'notFound' | 'outsideRegion' | 'rateLimited' | 'unavailable';

/** An expected failure whose code and message may be sent to the client. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';

  constructor(
    readonly code: ServiceErrorCode,
    message: string,
  ) {
    super(message);
  }
}
