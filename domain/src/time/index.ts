export * from './Clock';
export * from './durations';
export * from './zurichTime';
