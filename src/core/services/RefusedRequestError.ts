export type RefusalReason = 'unauthenticated' | 'permissionDenied' | 'invalidRequest' | 'notFound' | 'rateLimited';

/** The backend received the request and rejected it. */
export class RefusedRequestError extends Error {
  override readonly name = 'RefusedRequestError';
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, options?: ErrorOptions) {
    super(`The backend refused the request with reason=${reason}`, options);
    this.reason = reason;
  }
}
