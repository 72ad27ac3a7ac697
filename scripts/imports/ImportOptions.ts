export interface ImportOptions {
  /** The club of the sites whose clubId is absent or empty. */
  clubId?: string;
  shouldUpdate?: boolean;
  shouldSkipInvalid?: boolean;
}
