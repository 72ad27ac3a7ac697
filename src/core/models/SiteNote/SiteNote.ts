export { createSiteNoteRepository } from './createSiteNoteRepository';
export { useSiteNote } from './useSiteNote';
