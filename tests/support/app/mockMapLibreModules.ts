import { NativeModules } from 'react-native';

import { fakeOfflineModule } from './fakeOfflineModule';

const createEventEmitter = () => () => ({ remove: () => {} });

/** The native calls that tests stub or inspect. MapLibre's own components run unchanged on top of them. */
export const mapLibreModules = {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: { onUpdate: createEventEmitter() },
  MLRNLogModule: { onLog: createEventEmitter() },
  MLRNMapViewModule: { getViewState: jest.fn(), getZoom: jest.fn(), queryRenderedFeaturesWithBounds: jest.fn() },
  MLRNNetworkModule: {},
  MLRNOfflineModule: fakeOfflineModule,
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
};

Object.assign(NativeModules, mapLibreModules);

beforeEach(() => {
  mapLibreModules.MLRNCameraModule.setStop.mockClear();
});
