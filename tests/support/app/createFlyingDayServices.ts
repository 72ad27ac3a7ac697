import { createTestClub, createTestSite } from '../fixtures/createTestSite';
import { setFoehnForecast } from '../fixtures/createTestFoehnForecast';
import { setPointForecasts } from '../fixtures/createTestPointForecasts';
import { createTestSiteForecasts, type WeatherOverride } from '../fixtures/createTestSiteForecasts';
import { createTestStation, setBackendStationHistory, setBackendStations } from '../fixtures/createTestStation';
import { setGeodata } from '../fixtures/setGeodata';
import { createTestServices, type TestServices } from './createTestServices';

export const niederhorn = createTestSite();
export const marbachegg = createTestSite({ id: 'marbachegg', name: 'Marbachegg', lat: 46.835, lon: 7.905 });

/** Close to Niederhorn, and at its height. */
export const SUMMIT_STATION = { id: 'test-summit', name: 'Gemmenalp', lat: 46.73, lon: 7.8, altitudeM: 2000 };

export function setSiteForecasts(services: TestServices, overrideWeather?: WeatherOverride): void {
  services.backend.setJson('/site-forecasts', createTestSiteForecasts([niederhorn.id, marbachegg.id], overrideWeather));
}

/** Two take-offs, and a backend on which every source answers and the wind suits. */
export function createFlyingDayServices(): TestServices {
  const services = createTestServices();
  const { backend, repositories } = services;
  repositories.sites.putEntities(niederhorn, marbachegg);
  repositories.clubs.putEntities(createTestClub());
  setBackendStations(backend, [
    createTestStation({ ...SUMMIT_STATION, reading: { windKmh: 12, gustKmh: 18, dirDeg: 180 } }),
  ]);
  setBackendStationHistory(backend, SUMMIT_STATION.id, []);
  setSiteForecasts(services);
  setFoehnForecast(backend);
  setPointForecasts(backend);
  setGeodata(backend, {});
  return services;
}
