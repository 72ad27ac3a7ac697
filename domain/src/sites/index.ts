export * from './club';
export * from './notice';
export * from './site';
