import { MINUTE_MS, SECOND_MS } from '@favonio/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { createApiQuery } from '@/core/cache/createApiQuery';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { advanceTime } from '@tests/support/app/advanceTime';
import { createTestServices, restartTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { renderWithServices } from '@tests/support/app/renderWithServices';

import { AppText } from '../../AppText';
import { AsyncPanel } from '../AsyncPanel';

const namesQuery = createApiQuery({
  path: '/names',
  schema: z.array(z.string()),
  retention: 'weather',
  refreshIntervalMs: MINUTE_MS,
});

function NamesPanel() {
  return (
    <AsyncPanel
      resource={useCachedQuery(namesQuery)}
      errorTitle="Names did not load"
      skeleton={null}
      empty={<AppText>No names</AppText>}
    >
      {(names) => <AppText>{names.join()}</AppText>}
    </AsyncPanel>
  );
}

async function createServicesWithStoredCopy(): Promise<TestServices> {
  const services = createTestServices();
  services.cache.setEntry(namesQuery, { value: ['Niesen'] });
  return restartTestServices(services);
}

describe('AsyncPanel without a stored copy', () => {
  it('shows the skeleton while the request is pending', async () => {
    const services = createTestServices();
    services.backend.setPending('/names');

    await renderWithServices(<NamesPanel />, services);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state for an empty list', async () => {
    const services = createTestServices();
    services.backend.setJson('/names', []);

    await renderWithServices(<NamesPanel />, services);

    expect(screen.getByText('No names')).toBeOnTheScreen();
  });

  it('loads the content when Retry is pressed after an error', async () => {
    const services = createTestServices();
    services.backend.setStatus('/names', 503);
    await renderWithServices(<NamesPanel />, services);
    services.backend.setJson('/names', ['Niesen']);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Niesen')).toBeOnTheScreen();
  });

  it('says that nothing is stored when offline', async () => {
    const services = createTestServices();
    services.network.setOnline(false);

    await renderWithServices(<NamesPanel />, services);

    expect(screen.getByText('You are offline, and this is not stored on your phone.')).toBeOnTheScreen();
  });
});

describe('AsyncPanel with a stored copy', () => {
  it('draws the copy while the refresh is pending', async () => {
    const services = await createServicesWithStoredCopy();
    services.backend.setPending('/names');

    await renderWithServices(<NamesPanel />, services);

    expect(screen.getByText('Niesen')).toBeOnTheScreen();
  });

  it('labels the copy with its sync time when offline', async () => {
    const services = await createServicesWithStoredCopy();
    services.network.setOnline(false);

    await renderWithServices(<NamesPanel />, services);

    expect(screen.getByText('Offline – last updated at 09:46')).toBeOnTheScreen();
  });

  it('shows the offline label when the refresh is pending for 8 seconds', async () => {
    const services = await createServicesWithStoredCopy();
    services.backend.setPending('/names');
    await renderWithServices(<NamesPanel />, services);

    await advanceTime(services, 8 * SECOND_MS);

    expect(screen.getByText('Offline – last updated at 09:46')).toBeOnTheScreen();
  });

  it('keeps the copy and states its time when the response is malformed', async () => {
    const services = await createServicesWithStoredCopy();
    services.backend.setJson('/names', { unexpected: true });

    await renderWithServices(<NamesPanel />, services);

    expect(screen.getByText('Niesen')).toBeOnTheScreen();
    expect(screen.getByText('Showing the last update, from 09:46.')).toBeOnTheScreen();
  });

  it('loads from the backend when the stored record is truncated', async () => {
    const services = await createServicesWithStoredCopy();
    await AsyncStorage.setItem('query:api//names', '{"formatVersion":1,"key":["api"');
    services.backend.setJson('/names', ['Niederhorn']);

    await renderWithServices(<NamesPanel />, services);

    expect(screen.getByText('Niederhorn')).toBeOnTheScreen();
  });
});
