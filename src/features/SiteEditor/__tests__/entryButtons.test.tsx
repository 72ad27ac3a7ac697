import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/app/controlActions';
import { createEditingServices } from '@tests/support/app/createEditingServices';
import { renderWithServices } from '@tests/support/app/renderWithServices';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { EditSiteButton } from '../components/EditSiteButton';
import { ManageNoticesButton } from '../components/ManageNoticesButton';
import { NewClubSiteButton } from '../components/NewClubSiteButton';
import { NewSiteMapButton } from '../components/NewSiteMapButton';

const site = createTestSite();

describe.each([
  {
    componentName: 'EditSiteButton',
    element: <EditSiteButton site={site} />,
    label: 'Edit',
    expectedRoute: { name: 'SiteEditor', params: { siteId: 'niederhorn' } },
    roleWithoutAccess: 'otherEditor',
  },
  {
    componentName: 'ManageNoticesButton',
    element: <ManageNoticesButton site={site} />,
    label: 'Manage notices',
    expectedRoute: { name: 'SiteNotices', params: { siteId: 'niederhorn' } },
    roleWithoutAccess: 'otherEditor',
  },
  {
    componentName: 'NewClubSiteButton',
    element: <NewClubSiteButton clubId="club-a" />,
    label: 'New site',
    expectedRoute: { name: 'SiteEditor', params: { clubId: 'club-a' } },
    roleWithoutAccess: 'otherEditor',
  },
  {
    componentName: 'NewSiteMapButton',
    element: <NewSiteMapButton getPosition={() => ({ lat: 46.7, lon: 7.8 })} />,
    label: 'New site',
    expectedRoute: { name: 'SiteEditor', params: { lat: 46.7, lon: 7.8 } },
    roleWithoutAccess: 'member',
  },
] as const)('$componentName', ({ element, label, expectedRoute, roleWithoutAccess }) => {
  it(`opens ${expectedRoute.name} for an editor`, async () => {
    const { getCurrentRoute } = await renderWithServices(element, await createEditingServices('editor'));

    await pressButton(label);

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it(`renders nothing for ${roleWithoutAccess}`, async () => {
    await renderWithServices(element, await createEditingServices(roleWithoutAccess));

    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });
});
