import { SECOND_MS } from '@favonio/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '@tests/support/app/advanceTime';
import { enterText, pressButton, pressControl } from '@tests/support/app/controlActions';
import { createEditingServices } from '@tests/support/app/createEditingServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestMember } from '@tests/support/fixtures/createTestMember';

import { AdminEditorsScreen } from '../screens/AdminEditorsScreen';

async function renderEditors() {
  const services = await createEditingServices('admin');
  services.repositories.administration.members = [
    createTestMember({
      id: 'reto',
      firstName: 'Reto',
      lastName: 'Caduff',
      roles: ['editor'],
      editorClubIds: ['club-a'],
    }),
    createTestMember({ id: 'nadja', firstName: 'Nadja', lastName: 'Zurbriggen' }),
  ];
  await renderScreen(AdminEditorsScreen, services);
  return services;
}

describe('AdminEditorsScreen', () => {
  it('grants the role to a member who was found by name', async () => {
    const services = await renderEditors();
    await enterText('Member name or number', 'zurb');
    await advanceTime(services, SECOND_MS);

    await pressButton(/Nadja Zurbriggen/);
    await pressControl('checkbox', /Club B/);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /Nadja Zurbriggen/ })).toHaveTextContent(/Club B/);
  });

  it('removes an editor from the list when the last club is revoked', async () => {
    await renderEditors();

    await pressButton(/Reto Caduff/);
    await pressControl('checkbox', /Club A/);
    await pressButton('Done');

    expect(screen.getByText('No editors yet')).toBeOnTheScreen();
  });

  it('leaves the club ticked when the revocation fails', async () => {
    const services = await renderEditors();
    await pressButton(/Reto Caduff/);
    act(() => services.network.setOnline(false));

    await pressControl('checkbox', /Club A/);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Club A/ })).toBeChecked();
  });

  it('stores no data of other members on the phone', async () => {
    const services = await renderEditors();
    await services.cache.waitForWrites();

    const storedRecords = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(storedRecords)).not.toContain('Caduff');
  });
});
