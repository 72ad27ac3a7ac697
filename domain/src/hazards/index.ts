export * from './obstacle';
export * from './obstacleCell';
export * from './protectedArea';
export * from './proximity';
