export * from './favourite';
export * from './feedback';
export * from './mutation';
export * from './siteNote';
