export * from './calculateFoehnHours';
export * from './findCrestStation';
export * from './foehnForecast';
export * from './foehnIndicator';
