export * from './searchTerms';
