import { fireEvent, screen } from '@testing-library/react-native';

import { ForecastsScreen } from '@/features/Forecasts/screens/ForecastsScreen';

import { setForecastMaps } from '../fixtures/setForecastMaps';
import { advanceTime } from './advanceTime';
import { pressControl } from './controlActions';
import { createTestServices, type TestServices } from './createTestServices';
import { layOutMap } from './mapHelpers';
import { renderScreen } from './renderWithServices';

/** Longer than the interval at which the slider requests frames. */
const SLIDER_DELAY_MS = 100;

export function createForecastServices(): TestServices {
  const services = createTestServices();
  setForecastMaps(services.backend);
  return services;
}

export async function renderForecastsScreen(services = createForecastServices()): Promise<TestServices> {
  await renderScreen(ForecastsScreen, services);
  await layOutMap();
  return services;
}

export async function selectRegionalLayer(name: string): Promise<void> {
  await pressControl('tab', 'Regional');
  await pressControl('radio', name);
}

export async function moveTimeSlider(services: TestServices, frameIndex: number): Promise<void> {
  fireEvent(screen.getByLabelText('Time'), 'valueChange', frameIndex);
  await advanceTime(services, SLIDER_DELAY_MS);
}

export function getNativeImageSources() {
  return screen.UNSAFE_root.findAll((node) => String(node.type) === 'MLRNImageSource');
}

/** `layerId/runTime/time` of the file that each native image source shows, with the times in UTC. */
export function listNativeImageFrames(): string[] {
  const formatUtcTime = (timeMs?: string) => new Date(Number(timeMs)).toISOString().slice(5, 16);
  return getNativeImageSources().map(({ props }) => {
    const [, , layerId, runTime, time] = String(props.url).split('_2f_');
    return `${layerId}/${formatUtcTime(runTime)}/${formatUtcTime(time)}`;
  });
}
