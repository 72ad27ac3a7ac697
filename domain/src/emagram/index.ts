export * from './emagramPoint';
