import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/app/controlActions';
import { createEditingServices } from '@tests/support/app/createEditingServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestFeedback } from '@tests/support/fixtures/createTestMember';

import { AdminClubEditorScreen } from '../screens/AdminClubEditorScreen';
import { AdminClubsScreen } from '../screens/AdminClubsScreen';
import { AdminEditorsScreen } from '../screens/AdminEditorsScreen';
import { AdminEmagramPointEditorScreen } from '../screens/AdminEmagramPointEditorScreen';
import { AdminEmagramPointsScreen } from '../screens/AdminEmagramPointsScreen';
import { AdminFeedbackScreen } from '../screens/AdminFeedbackScreen';
import { AdministrationScreen } from '../screens/AdministrationScreen';
import { AdminRetiredSitesScreen } from '../screens/AdminRetiredSitesScreen';
import { AdminStationPairEditorScreen } from '../screens/AdminStationPairEditorScreen';
import { AdminStationPairsScreen } from '../screens/AdminStationPairsScreen';

const ADMIN_SCREENS = {
  AdministrationScreen,
  AdminClubsScreen,
  AdminClubEditorScreen,
  AdminEditorsScreen,
  AdminEmagramPointsScreen,
  AdminEmagramPointEditorScreen,
  AdminFeedbackScreen,
  AdminRetiredSitesScreen,
  AdminStationPairsScreen,
  AdminStationPairEditorScreen,
};

describe('AdministrationScreen', () => {
  it('counts the new feedback', async () => {
    const services = await createEditingServices('admin');
    services.repositories.administration.feedback = [{ ...createTestFeedback(), author: null }];

    await renderScreen(AdministrationScreen, services);

    expect(screen.getByText('1 new message')).toBeOnTheScreen();
  });

  it('keeps the menu usable when the feedback does not load', async () => {
    const services = await createEditingServices('admin');
    jest.spyOn(services.repositories.administration, 'listFeedback').mockRejectedValue(new Error('Server failure'));
    const { getCurrentRoute } = await renderScreen(AdministrationScreen, services);
    expect(screen.getByText('Feedback did not load')).toBeOnTheScreen();

    await pressButton(/Station pairs/);

    expect(getCurrentRoute()?.name).toBe('AdminStationPairs');
  });
});

describe('a link without the admin role', () => {
  it.each(Object.entries(ADMIN_SCREENS))('to %s shows no content', async (_screenName, component) => {
    await renderScreen(component, await createEditingServices('editor'));

    expect(screen.getByText('Only the association’s administrators can open this.')).toBeOnTheScreen();
  });

  it('offers a guest the sign-in', async () => {
    const { getCurrentRoute } = await renderScreen(AdministrationScreen, await createEditingServices('guest'));

    await pressButton('Sign in');

    expect(getCurrentRoute()?.name).toBe('SignIn');
  });
});
