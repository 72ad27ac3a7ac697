export { createSiteRepository } from './createSiteRepository';
export { sitesQuery, useSite, useSites } from './siteHooks';
