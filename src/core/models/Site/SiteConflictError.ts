import type { Site } from '@favonio/domain';

/** A save was based on an outdated revision. Nothing was written. */
export class SiteConflictError extends Error {
  override readonly name = 'SiteConflictError';
  readonly currentSite: Site;

  constructor(currentSite: Site) {
    super(`sites/${currentSite.id} is already at revision=${currentSite.revision}`);
    this.currentSite = currentSite;
  }
}
