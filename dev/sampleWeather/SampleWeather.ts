import type { Position, Wind, WindVector } from '@favonio/domain';

/** The free atmosphere at one altitude. */
interface SampleAir extends WindVector {
  temperatureC: number;
  relativeHumidityPct: number;
}

/** What a station on the ground measures, with valley breezes, Föhn gusts and the daily cycle. */
interface SampleSurface extends Wind {
  gustKmh: number;
  temperatureC: number;
  relativeHumidityPct: number;
}

/** The atmosphere above one position at one instant. Altitudes are metres above sea level. */
export interface SampleColumn {
  seaLevelPressureHpa: number;
  precipitationMmPerHour: number;
  cloudCoverPct: { low: number; middle: number; high: number; total: number };
  getGeopotentialHeightM(pressureHpa: number): number;
  getAir(altitudeM: number): SampleAir;
  getSurface(groundAltitudeM: number): SampleSurface;
}

/** One deterministic weather for all of Europe, which every sample provider reads so that the screens agree. */
export interface SampleWeather {
  getColumn(position: Position, timeMs: number): SampleColumn;
}
