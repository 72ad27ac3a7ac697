export * from './compass';
export * from './position';
