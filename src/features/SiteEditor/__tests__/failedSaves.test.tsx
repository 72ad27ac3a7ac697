import { SECOND_MS } from '@favonio/domain';
import { act, screen } from '@testing-library/react-native';

import { RefusedRequestError } from '@/core/services/RefusedRequestError';
import { advanceTime } from '@tests/support/app/advanceTime';
import { enterText, pressButton, pressControl } from '@tests/support/app/controlActions';
import { createEditingServices } from '@tests/support/app/createEditingServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { SiteEditorScreen } from '../screens/SiteEditorScreen';

async function renderEditedSite(params: object = { siteId: 'niederhorn' }) {
  const services = await createEditingServices('editor');
  await renderScreen(SiteEditorScreen, services, params);
  await enterText('Name', 'Niederhorn Süd');
  const { sites } = services.repositories;
  return { services, sites, saveDocument: jest.spyOn(sites, 'saveDocument') };
}

describe('a failed save', () => {
  it('sends nothing offline and keeps the input', async () => {
    const { services, saveDocument } = await renderEditedSite();
    act(() => services.network.setOnline(false));

    await pressButton('Save');

    expect(screen.getByText('You are offline. Try again when you have a connection.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Niederhorn Süd');
    expect(saveDocument).not.toHaveBeenCalled();
  });

  it('explains a revoked role', async () => {
    const { saveDocument } = await renderEditedSite();
    saveDocument.mockRejectedValueOnce(new RefusedRequestError('permissionDenied'));

    await pressButton('Save');

    expect(screen.getByText(/You no longer have the right/)).toBeOnTheScreen();
  });

  it('is retried under the same id after a timeout', async () => {
    const { services, saveDocument } = await renderEditedSite({ lat: 46.7, lon: 7.8 });
    await enterText('Altitude (m)', '1900');
    await pressControl('checkbox', 'S');
    saveDocument.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Save');
    await advanceTime(services, 20 * SECOND_MS);
    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
    await pressButton('Save');

    expect(saveDocument.mock.calls.map(([site]) => site.id)).toEqual(['generated-1', 'generated-1']);
  });
});

describe('a concurrent edit', () => {
  const concurrentSite = createTestSite({ restrictions: 'No top landing.', revision: 2 });

  it('is shown and not overwritten', async () => {
    const { sites } = await renderEditedSite();
    sites.putEntities(concurrentSite);

    await pressButton('Save');

    expect(screen.getByText('This site was changed while you were editing')).toBeOnTheScreen();
    expect(screen.getByText('No top landing.')).toBeOnTheScreen();
    expect(sites.entitiesById.get('niederhorn')).toEqual(concurrentSite);
  });

  it('is combined with the edited fields once it has been loaded', async () => {
    const { sites } = await renderEditedSite();
    sites.putEntities(concurrentSite);
    await pressButton('Save');

    await pressButton('Load these changes');
    await pressButton('Save');

    expect(sites.entitiesById.get('niederhorn')).toMatchObject({
      name: 'Niederhorn Süd',
      restrictions: 'No top landing.',
      revision: 3,
    });
  });
});
