export * from './licence';
export * from './member';
export * from './membershipCard';
export * from './signIn';
