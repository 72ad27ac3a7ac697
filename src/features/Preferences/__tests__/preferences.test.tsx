import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { startBriefingDownload } from '@/core/models/Briefing/Briefing';
import { sitesQuery } from '@/core/models/Site/Site';
import { pressControl } from '@tests/support/app/controlActions';
import { createFlyingDayServices, niederhorn } from '@tests/support/app/createFlyingDayServices';
import { createTestServices, restartTestServices } from '@tests/support/app/createTestServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { signInTestMember } from '@tests/support/app/signInTestMember';
import { createTestLicence } from '@tests/support/fixtures/createTestMember';

import { AboutScreen } from '../screens/AboutScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import { WindLimitsScreen } from '../screens/WindLimitsScreen';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

function setPhoneLanguages(languageCodes: string[]): void {
  jest
    .mocked(useLocales)
    .mockImplementation(jest.fn().mockReturnValue(languageCodes.map((languageCode) => ({ languageCode }))));
}

beforeEach(() => setPhoneLanguages(['en']));

describe('language', () => {
  it.each([
    [['de'], 'Einstellungen'],
    [['rm', 'it'], 'Impostazioni'],
    [['pt'], 'Preferences'],
  ])('follows a phone set to %p', async (languageCodes, expected) => {
    setPhoneLanguages(languageCodes);

    await renderScreen(PreferencesScreen, createTestServices());

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('switches to the chosen language', async () => {
    await renderScreen(PreferencesScreen, createTestServices());

    await pressControl('radio', 'Français');

    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });
});

describe('wind limits', () => {
  it('defaults to the student preset for a student', async () => {
    const services = createTestServices();
    services.repositories.members.licences = [createTestLicence({ level: 'student' })];
    await signInTestMember(services);

    await renderScreen(WindLimitsScreen, services);

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Student');
  });

  it('applies a preset', async () => {
    await renderScreen(WindLimitsScreen, createTestServices());

    await pressControl('tab', 'Hang glider');

    expect(screen.getByLabelText('Gusts, Does not suit above: 40')).toBeOnTheScreen();
  });

  it("keeps a guest's adjusted value after a restart", async () => {
    const services = createTestServices();
    await renderScreen(WindLimitsScreen, services);
    await pressControl('button', 'Decrease: Mean wind, Suits up to');
    screen.unmount();

    await renderScreen(WindLimitsScreen, await restartTestServices(services));

    expect(screen.getByLabelText('Mean wind, Suits up to: 19')).toBeOnTheScreen();
  });

  it('restores adjusted values when a preset is undone', async () => {
    await renderScreen(WindLimitsScreen, createTestServices());
    await pressControl('button', 'Decrease: Mean wind, Suits up to');
    await pressControl('tab', 'Student');

    await pressControl('button', 'Undo');

    expect(screen.getByLabelText('Mean wind, Suits up to: 19')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  async function renderWithBriefing() {
    const services = createFlyingDayServices();
    await startBriefingDownload(services, { memberId: null, siteIds: [niederhorn.id], stationIds: [] });
    await renderScreen(PreferencesScreen, services);
    return services;
  }

  it('shows the size of the briefing', async () => {
    await renderWithBriefing();

    expect(screen.getByLabelText(/^Saved briefing: 2\.\d MB$/)).toBeOnTheScreen();
  });

  it('clears all files and keeps the sites', async () => {
    const services = await renderWithBriefing();

    await pressControl('button', 'Clear storage');
    await pressControl('button', 'Clear');

    expect(screen.getByLabelText('Saved briefing: 0.0 MB')).toBeOnTheScreen();
    expect(services.fileStorage.files.size).toBe(0);
    expect(services.cache.getEntry(sitesQuery)?.value).toHaveLength(2);
  });
});

describe('AboutScreen', () => {
  it.each(['Official publications prevail', 'Privacy', '© swisstopo', /^Stations: /])('shows %p', async (expected) => {
    await renderScreen(AboutScreen, createFlyingDayServices());

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
