import type { StationWithReading } from '@favonio/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@tests/support/app/createTestServices';
import { renderWithServices } from '@tests/support/app/renderWithServices';
import { createTestSite } from '@tests/support/fixtures/createTestSite';
import { createTestStation, getTimeBeforeNowMs, setBackendStations } from '@tests/support/fixtures/createTestStation';

import { NearestStationsCard } from '../components/NearestStationsCard';

function renderCard(...stations: StationWithReading[]) {
  const services = createTestServices();
  setBackendStations(services.backend, stations);
  return renderWithServices(<NearestStationsCard site={createTestSite()} />, services);
}

describe('NearestStationsCard', () => {
  it.each([
    [578, '8.3 km · 1342 m lower'],
    [2341, '8.3 km · 421 m higher'],
    [null, '8.3 km · altitude unknown'],
  ])('describes a station at the altitude %j as "%s"', async (altitudeM, expected) => {
    await renderCard(createTestStation({ altitudeM }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('states the age of the oldest current reading', async () => {
    await renderCard(
      createTestStation(),
      createTestStation({ id: 'slf-MAN1', reading: { time: getTimeBeforeNowMs(40) } }),
    );

    expect(screen.getByText('40 min ago')).toBeOnTheScreen();
  });

  it('greys out a stale station and says when it was last seen', async () => {
    await renderCard(createTestStation({ reading: { time: getTimeBeforeNowMs(136) } }));

    expect(screen.getByText(/last seen 07:30$/)).toBeOnTheScreen();
    expect(screen.getByText('12/22')).toHaveStyle({ color: '#686868' });
  });

  it('opens Station detail', async () => {
    const { getCurrentRoute } = await renderCard(createTestStation());

    fireEvent.press(screen.getByRole('button', { name: /Interlaken/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'StationDetail', params: { stationId: 'meteoswiss-INT' } });
  });

  it('says so when every station is silent', async () => {
    await renderCard(createTestStation({ reading: { time: getTimeBeforeNowMs(1440) } }));

    expect(screen.getByText(/^No wind reading from the last 24 hours/)).toBeOnTheScreen();
  });

  it('offers a retry when the readings fail to load', async () => {
    await renderWithServices(<NearestStationsCard site={createTestSite()} />, createTestServices());

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
