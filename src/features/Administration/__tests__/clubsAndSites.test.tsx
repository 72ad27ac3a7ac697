import { act, screen } from '@testing-library/react-native';

import { clubsQuery } from '@/core/models/Club/Club';
import { enterText, pressButton } from '@tests/support/app/controlActions';
import { createEditingServices } from '@tests/support/app/createEditingServices';
import type { TestServices } from '@tests/support/app/createTestServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { AdminClubEditorScreen } from '../screens/AdminClubEditorScreen';
import { AdminClubsScreen } from '../screens/AdminClubsScreen';
import { AdminRetiredSitesScreen } from '../screens/AdminRetiredSitesScreen';

let services: TestServices;

beforeEach(async () => {
  services = await createEditingServices('admin');
});

describe('AdminClubsScreen', () => {
  it('finds a club by its region', async () => {
    await renderScreen(AdminClubsScreen, services);

    await enterText('Search clubs', 'oberl');

    expect(screen.getByText('1 site · Berner Oberland')).toBeOnTheScreen();
    expect(screen.queryByText('Club B')).not.toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderScreen(AdminClubsScreen, services);

    await enterText('Search clubs', 'ticino');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('AdminClubEditorScreen', () => {
  it('creates a club without a website', async () => {
    await renderScreen(AdminClubEditorScreen, services);

    await enterText('Name', 'Club C');
    await pressButton('Save');

    expect(services.repositories.clubs.entitiesById.get('generated-1')).toMatchObject({
      name: 'Club C',
      websiteUrl: null,
    });
  });

  it('rejects a website without https', async () => {
    await renderScreen(AdminClubEditorScreen, services, { clubId: 'club-a' });

    await enterText('Website', 'http://club.example');
    await pressButton('Save');

    expect(screen.getByText(/starts with https/)).toBeOnTheScreen();
  });

  it('offers no deletion for a club with sites', async () => {
    await renderScreen(AdminClubEditorScreen, services, { clubId: 'club-a' });

    expect(screen.getByText(/This club has 1 site/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete club' })).not.toBeOnTheScreen();
  });

  it('removes a deleted club from the stored list at once', async () => {
    await renderScreen(AdminClubEditorScreen, services, { clubId: 'club-b' });

    await pressButton('Delete club');
    await pressButton('Delete');

    expect(services.cache.getEntry(clubsQuery)?.value).toMatchObject([{ id: 'club-a' }]);
  });
});

describe('AdminRetiredSitesScreen', () => {
  beforeEach(async () => {
    services.repositories.sites.putEntities(createTestSite({ status: 'retired' }));
    await renderScreen(AdminRetiredSitesScreen, services);
    await pressButton('Restore Niederhorn');
  });

  it('restores a site as closed by default', async () => {
    await pressButton('Restore');

    expect(services.repositories.sites.entitiesById.get('niederhorn')).toMatchObject({ status: 'closed', revision: 2 });
    expect(screen.getByText('No retired sites')).toBeOnTheScreen();
  });

  it('keeps the dialog open when the restoration fails', async () => {
    act(() => services.network.setOnline(false));

    await pressButton('Restore');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});
