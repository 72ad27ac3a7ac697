import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@tests/support/app/controlActions';
import { createEditingServices, type TestRole } from '@tests/support/app/createEditingServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { selectPickerValue } from '@tests/support/app/selectPickerValue';
import { createTestSite } from '@tests/support/fixtures/createTestSite';
import { setGeodata } from '@tests/support/fixtures/setGeodata';

import { SiteEditorScreen } from '../screens/SiteEditorScreen';

const EXISTING_SITE = { siteId: 'niederhorn' };
const NEW_SITE = { lat: 46.7, lon: 7.8 };

async function renderEditor(params: object, role: TestRole = 'editor') {
  const services = await createEditingServices(role);
  const { sites } = services.repositories;
  sites.putEntities(createTestSite({ id: 'lehn', name: 'Lehn', type: 'landing', orientations: [], lat: 46.68 }));
  setGeodata(services.backend, { terrainHeightM: 1340 });
  const { getCurrentRoute } = await renderScreen(SiteEditorScreen, services, params);
  return { getCurrentRoute, getStoredSite: (siteId = 'niederhorn') => sites.entitiesById.get(siteId) };
}

describe('a new site', () => {
  it('shows every error beside its field and saves nothing', async () => {
    const { getStoredSite } = await renderEditor({});

    await pressButton('Save');

    expect(screen.getByText('Enter 3 to 80 characters')).toBeOnTheScreen();
    expect(screen.getByText('Enter degrees, such as 46.65')).toBeOnTheScreen();
    expect(screen.getByText('Enter whole metres from 190 to 4800')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one orientation')).toBeOnTheScreen();
    expect(getStoredSite('generated-1')).toBeUndefined();
  });

  it('is saved with the suggested terrain height and then opened', async () => {
    const { getStoredSite, getCurrentRoute } = await renderEditor(NEW_SITE);

    await enterText('Name', ' Amisbühl ');
    await pressButton('Use height');
    await pressControl('checkbox', 'N');
    await pressButton('Save');

    expect(getStoredSite('generated-1')).toMatchObject({
      ...NEW_SITE,
      name: 'Amisbühl',
      clubId: 'club-a',
      altitudeM: 1340,
      orientations: ['N'],
      revision: 1,
      updatedBy: 'mira',
    });
    expect(getCurrentRoute()).toMatchObject({ name: 'SiteDetail', params: { siteId: 'generated-1' } });
  });

  it('needs no orientation once it becomes a landing', async () => {
    await renderEditor(NEW_SITE);
    await pressButton('Save');

    await selectPickerValue('Type', 'landing');

    expect(screen.queryByText('Choose at least one orientation')).not.toBeOnTheScreen();
  });

  it('closes without a question while nothing was entered', async () => {
    const { getCurrentRoute } = await renderEditor({});

    await pressButton('Back');

    expect(getCurrentRoute()?.name).toBe('Tabs');
  });
});

describe('an existing site', () => {
  it('is closed with its next revision', async () => {
    const { getStoredSite, getCurrentRoute } = await renderEditor(EXISTING_SITE);

    await pressControl('radio', 'Closed');
    await pressButton('Save');

    expect(getStoredSite()).toMatchObject({ status: 'closed', revision: 2 });
    expect(getCurrentRoute()).toMatchObject({ name: 'SiteDetail', params: EXISTING_SITE });
  });

  it('warns about a position outside the country and still saves it', async () => {
    const { getStoredSite } = await renderEditor(EXISTING_SITE);

    await enterText('Latitude', '45,4');
    expect(screen.getByText('Outside the usual area')).toBeOnTheScreen();
    await pressButton('Save');

    expect(getStoredSite()?.lat).toBe(45.4);
  });

  it.each([
    ['takeoff', ['lehn']],
    ['landing', []],
  ])('as a %s saves the linked landings %j', async (siteType, expectedIds) => {
    const { getStoredSite } = await renderEditor(EXISTING_SITE);
    await pressButton('Link landings');
    await pressControl('checkbox', /Lehn/);
    await pressButton('Done');

    await selectPickerValue('Type', siteType);
    await pressButton('Save');

    expect(getStoredSite()).toMatchObject({ landingSiteIds: expectedIds, revision: 2 });
  });

  it('is retired after a confirmation, without the unsaved edits', async () => {
    const { getStoredSite, getCurrentRoute } = await renderEditor(EXISTING_SITE);
    await enterText('Name', '');

    await pressButton('Retire site');
    expect(getStoredSite()?.status).toBe('open');
    await pressButton('Retire');

    expect(getStoredSite()).toMatchObject({ status: 'retired', name: 'Niederhorn' });
    expect(getCurrentRoute()?.name).toBe('SiteDetail');
  });

  it('asks before discarding changes', async () => {
    await renderEditor(EXISTING_SITE);
    await pressControl('checkbox', 'SW');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('offers an editor no choice of club', async () => {
    await renderEditor(EXISTING_SITE);

    expect(screen.getByText('Club A')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Club')).not.toBeOnTheScreen();
  });

  it('is moved to another club by an admin', async () => {
    const { getStoredSite } = await renderEditor(EXISTING_SITE, 'admin');

    await selectPickerValue('Club', 'club-b');
    await pressButton('Save');

    expect(getStoredSite()?.clubId).toBe('club-b');
  });
});

describe('a link to the editor', () => {
  it.each([
    ['guest', EXISTING_SITE],
    ['otherEditor', EXISTING_SITE],
    ['member', NEW_SITE],
  ] as const)('shows no form to %s', async (role, params) => {
    await renderEditor(params, role);

    expect(screen.getByText('No access')).toBeOnTheScreen();
  });

  it('reports an unknown site', async () => {
    await renderEditor({ siteId: 'unknown' });

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});
