import { findLayer, getSoundingLayers, interpolateLayers, interpolateSoundingWind } from './interpolateSounding';
import type { Sounding } from './profileForecast';
import { getTemperatureLayers } from './temperatureLayers';

/** Each value is null below the ground and where the sounding has a gap. */
export function getAirAtAltitude(sounding: Sounding, altitudeM: number) {
  const temperatureLayers = getTemperatureLayers(sounding);
  const dewPointLayers = getSoundingLayers(sounding, (level) => level.dewPointC);
  return {
    temperatureC: interpolateLayers(temperatureLayers, altitudeM),
    dewPointC: interpolateLayers(dewPointLayers, altitudeM),
    lapseRateKPer100M: findLayer(temperatureLayers, altitudeM)?.lapseRateKPer100M ?? null,
    wind: interpolateSoundingWind(sounding, altitudeM),
  };
}
