export * from './club';
export * from './findLinkedSites';
export * from './notice';
export * from './site';
export * from './siteEditing';
