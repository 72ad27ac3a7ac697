export * from './api';
export * from './language';
export * from './numbers';
export * from './schemas';
