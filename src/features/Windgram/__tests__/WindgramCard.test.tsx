import { fireEvent, screen } from '@testing-library/react-native';

import { tapChart } from '@tests/support/app/chartHelpers';
import { createTestServices } from '@tests/support/app/createTestServices';
import { renderWithServices } from '@tests/support/app/renderWithServices';
import { createTestAirspace, createTestLimit } from '@tests/support/fixtures/createTestAirspace';
import { setPointForecasts } from '@tests/support/fixtures/createTestPointForecasts';
import { createTestSite } from '@tests/support/fixtures/createTestSite';
import { setGeodata } from '@tests/support/fixtures/setGeodata';

import { WindgramCard } from '../components/WindgramCard';

function renderCard(services = createTestServices()) {
  setPointForecasts(services.backend);
  return renderWithServices(<WindgramCard site={createTestSite()} />, services);
}

describe('WindgramCard', () => {
  it('summarises the wind above the take-off', async () => {
    await renderCard();

    expect(screen.getByRole('img', { name: /at 14:00\. 2100 m: W 16 km\/h\. 2300 m: W 18 km\/h/ })).toBeOnTheScreen();
  });

  it('names the cloud base of the tapped hour', async () => {
    await renderCard();

    tapChart('windgram-chart', { x: 0, y: 100 });

    expect(screen.getByText('Cloud base, 2450 m at 10:00')).toBeOnTheScreen();
  });

  it.each(['Airspace floor ≈ 2600 m · TMA Test', 'This site lies inside CTR Test'])(
    'with one zone around the take-off and one above it shows "%s"',
    async (expectedText) => {
      const services = createTestServices();
      const ceiling = createTestLimit(4000, 'm', 'AMSL');
      const overheadZone = createTestAirspace({ name: 'TMA Test', floor: createTestLimit(2600, 'm', 'AMSL'), ceiling });
      setGeodata(services.backend, { airspaces: [createTestAirspace({ ceiling }), overheadZone] });

      await renderCard(services);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('calls the floor unknown without airspace data', async () => {
    await renderCard();

    expect(screen.getByText(/Airspace floor unknown/)).toBeOnTheScreen();
  });

  it('starts with tomorrow in the evening', async () => {
    const services = createTestServices();
    services.serverClock.setTime(Date.parse('2027-04-16T18:00:00+02:00'));

    await renderCard(services);

    expect(screen.getByRole('tab', { name: 'Saturday' })).toBeSelected();
  });

  it('says that the forecast has run out when all its days have passed', async () => {
    const services = createTestServices();
    services.serverClock.setTime(Date.parse('2027-04-19T08:00:00+02:00'));

    await renderCard(services);

    expect(screen.getByText('This forecast has run out')).toBeOnTheScreen();
  });

  it('opens the emagram for the selected day and hour', async () => {
    const { getCurrentRoute } = await renderCard();

    fireEvent.press(screen.getByRole('tab', { name: 'Sunday' }));
    fireEvent.press(screen.getByRole('button', { name: 'Emagram' }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Emagram',
      params: { name: 'Niederhorn', lat: 46.711, lon: 7.777, timeMs: Date.parse('2027-04-18T14:00:00+02:00') },
    });
  });
});
