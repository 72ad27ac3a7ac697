export * from './licence';
export * from './member';
