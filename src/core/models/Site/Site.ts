export { createSiteRepository } from './createSiteRepository';
export { saveSite, type SiteDraft } from './saveSite';
export { SiteConflictError } from './SiteConflictError';
export { sitesQuery, useRetiredSites, useSite, useSites } from './siteHooks';
