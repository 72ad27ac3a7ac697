export * from './calculateConvection';
export * from './createWindgram';
export * from './emagramPoint';
export * from './findSiteAirspace';
export * from './getAirAtAltitude';
export { getSoundingLayers, interpolateSoundingWind, type SoundingLayer } from './interpolateSounding';
export * from './profileForecast';
export * from './temperatureLayers';
export * from './windBarb';
