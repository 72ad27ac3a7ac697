import { DAY_MS } from '@favonio/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@tests/support/app/createTestServices';
import { validateOverlays } from '@tests/support/app/mapHelpers';
import { renderHookWithServices } from '@tests/support/app/renderHookWithServices';
import { renderWithServices } from '@tests/support/app/renderWithServices';
import { createTestFoehnForecast, FOEHN_PATH } from '@tests/support/fixtures/createTestFoehnForecast';
import { TEST_RUN } from '@tests/support/fixtures/createTestPointForecasts';

import { FoehnSummary } from '../components/FoehnSummary';
import { useFoehnOverlays } from '../hooks/useFoehnOverlays';

const FOEHN_TOMORROW = createTestFoehnForecast({ getSurfaceHpa: (hourOffset) => (hourOffset >= 24 ? 9 : 0) });
const NORTH_THEN_SOUTH = createTestFoehnForecast({ getSurfaceHpa: (hourOffset) => (hourOffset >= 24 ? 9 : -5) });

function createServices(responseBody: object = FOEHN_TOMORROW) {
  const services = createTestServices();
  services.backend.setJson(FOEHN_PATH, responseBody);
  return services;
}

describe('FoehnSummary', () => {
  it.each([
    ['Föhn tomorrow', FOEHN_TOMORROW, /South Föhn.*Likely.*Onset Sat 09:00/],
    ['a weaker direction that comes first', NORTH_THEN_SOUTH, /South Föhn.*Likely.*North Föhn first/],
    ['no difference', createTestFoehnForecast(), /None.*Next 72 hours/],
    ['null hours', createTestFoehnForecast({ getSurfaceHpa: () => null }), /Unknown.*Forecast has gaps/],
    [
      'an overdue run',
      { ...createTestFoehnForecast(), runTime: TEST_RUN.runTime - DAY_MS },
      /Unknown.*Forecast overdue/,
    ],
    ['a malformed response', {}, /Unknown.*No forecast/],
  ])('summarises %s', async (_name, responseBody, expectedText) => {
    await renderWithServices(<FoehnSummary />, createServices(responseBody));

    expect(screen.getByRole('button')).toHaveTextContent(expectedText);
  });

  it('opens the Föhn screen', async () => {
    const { getCurrentRoute } = await renderWithServices(<FoehnSummary />, createServices());

    fireEvent.press(screen.getByRole('button'));

    expect(getCurrentRoute()?.name).toBe('Foehn');
  });
});

describe('useFoehnOverlays', () => {
  it("labels each pair's midpoint with its level", async () => {
    const getOverlays = await renderHookWithServices(useFoehnOverlays, createServices());

    const properties = { id: 'zurich-lugano', imageName: 'foehnPin-likely', label: 'South Föhn likely' };
    expect(getOverlays().data).toMatchObject([
      { source: { data: { features: [{ geometry: { coordinates: [8.75, 46.74] }, properties }] } } },
    ]);
  });

  it('conforms to the style specification', async () => {
    const getOverlays = await renderHookWithServices(useFoehnOverlays, createServices());

    expect(getOverlays().data?.map((overlay) => validateOverlays([overlay]))).toEqual([[]]);
  });
});
