import { createGeoSphereProvider } from './geoSphere/createGeoSphereProvider';
import { createMetarProvider } from './metar/createMetarProvider';
import { createMeteoSwissProvider } from './meteoSwiss/createMeteoSwissProvider';
import { createOpenWindMapProvider } from './openWindMap/createOpenWindMapProvider';
import type { ProviderContext } from './ProviderContext';
import { createSlfProvider } from './slf/createSlfProvider';
import { createSouthTyrolProvider } from './southTyrol/createSouthTyrolProvider';
import type { StationProvider } from './StationProvider';

/** Of co-located stations, the one from the earlier source gets the pin. */
export function createStationProviders(context: ProviderContext): StationProvider[] {
  return [
    createMeteoSwissProvider(context),
    createSlfProvider(context),
    createGeoSphereProvider(context),
    createSouthTyrolProvider(context),
    createOpenWindMapProvider(context),
    createMetarProvider(context),
  ];
}
