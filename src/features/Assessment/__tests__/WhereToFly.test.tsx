import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectLimitPreset } from '@/core/models/WindLimits/WindLimits';
import { createFlyingDayServices, niederhorn, setSiteForecasts } from '@tests/support/app/createFlyingDayServices';
import { renderWithServices } from '@tests/support/app/renderWithServices';
import { setFoehnForecast } from '@tests/support/fixtures/createTestFoehnForecast';
import { createTestNotice } from '@tests/support/fixtures/createTestSite';

import { WhereToFly } from '../components/WhereToFly';

const saturdayRanking = <WhereToFly origin={niederhorn} date="2027-04-17" />;

describe('WhereToFly', () => {
  it('lists the take-off with the longer window first, with window and distance', async () => {
    const services = createFlyingDayServices();
    setSiteForecasts(services, (siteId, hour) => (siteId === 'niederhorn' && hour >= 36 ? { dirDeg: 0 } : {}));

    await renderWithServices(saturdayRanking, services);

    expect(screen.getAllByRole('button', { name: /Wind suits/ })[0]).toHaveTextContent(
      /Marbachegg.*Wind suits 08–20.*17 km/,
    );
  });

  it('gives the main reason when nothing suits', async () => {
    const services = createFlyingDayServices();
    setFoehnForecast(services.backend, { getSurfaceHpa: () => 9 });

    await renderWithServices(saturdayRanking, services);

    expect(screen.getByText('Main reason: South Föhn')).toBeOnTheScreen();
  });

  it('reports an unknown result when the Föhn forecast is down', async () => {
    const services = createFlyingDayServices();
    services.backend.setStatus('/foehn', 503);

    await renderWithServices(saturdayRanking, services);

    expect(screen.getByText('No take-off is known to suit')).toBeOnTheScreen();
  });

  it('shows only the notices that are valid on the chosen day', async () => {
    const services = createFlyingDayServices();
    services.repositories.notices.putEntities(
      createTestNotice({ id: 'friday', text: 'Mowing', validTo: '2027-04-16' }),
      createTestNotice({ id: 'saturday', text: 'Competition', validFrom: '2027-04-17' }),
    );

    await renderWithServices(saturdayRanking, services);

    expect(screen.getByText(/Club notice/)).toHaveTextContent('Club notice: Competition');
  });

  it('applies changed limits while offline', async () => {
    const services = createFlyingDayServices();
    setSiteForecasts(services, () => ({ windKmh: 18, gustKmh: 20 }));
    await renderWithServices(saturdayRanking, services);
    act(() => services.network.setOnline(false));

    act(() => selectLimitPreset('student'));

    expect(screen.getAllByText('Marginal 08–20')).toHaveLength(2);
  });

  it("says that a day beyond the model's range is unknown", async () => {
    await renderWithServices(<WhereToFly origin={niederhorn} date="2027-04-20" />, createFlyingDayServices());

    expect(screen.getByText('The wind is unknown for this day')).toBeOnTheScreen();
  });

  it('finds distant take-offs after the distance is widened', async () => {
    await renderWithServices(
      <WhereToFly origin={{ lat: 46.2, lon: 6.1 }} date="2027-04-17" />,
      createFlyingDayServices(),
    );
    expect(screen.getByText('No take-off in range')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('tab', { name: 'All' }));

    expect(screen.getByText('Niederhorn')).toBeOnTheScreen();
  });

  it('opens a tapped take-off', async () => {
    const { getCurrentRoute } = await renderWithServices(saturdayRanking, createFlyingDayServices());

    fireEvent.press(screen.getByText('Marbachegg'));

    expect(getCurrentRoute()).toMatchObject({ name: 'SiteDetail', params: { siteId: 'marbachegg' } });
  });
});
