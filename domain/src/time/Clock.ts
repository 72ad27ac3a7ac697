export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
}
