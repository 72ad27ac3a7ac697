export * from './adiabats';
export * from './calculatePressureDifferenceAloft';
export * from './forecastCell';
export * from './forecastRun';
export * from './humidity';
export { ZERO_CELSIUS_K } from './physicalConstants';
