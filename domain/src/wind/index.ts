export * from './windLevel';
export * from './windVector';
