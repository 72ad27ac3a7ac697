import { SECOND_MS } from '@favonio/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PushMessage } from '@/core/services/PushService';
import { advanceTime, flushUpdates } from '@tests/support/app/advanceTime';
import { createTestServices } from '@tests/support/app/createTestServices';
import { renderScreen } from '@tests/support/app/renderWithServices';

import { usePushMessages } from '../usePushMessages';

function PushMessages() {
  usePushMessages();
  return null;
}

async function renderMessages(...types: PushMessage['type'][]) {
  const services = createTestServices();
  const { getCurrentRoute } = await renderScreen(PushMessages, services);
  act(() => types.forEach((type) => services.push.deliverMessage({ type, siteId: 'niesen', siteName: 'Niesen' })));
  await flushUpdates();
  return { services, getCurrentRoute };
}

describe('usePushMessages', () => {
  it('registers with the push service', async () => {
    const { services } = await renderMessages();

    expect(services.push.isRegistered).toBe(true);
  });

  it('opens the site when a message is tapped', async () => {
    const { getCurrentRoute } = await renderMessages('siteClosed');

    fireEvent.press(screen.getByText('Niesen is now closed'));
    await flushUpdates();

    expect(getCurrentRoute()).toMatchObject({ name: 'SiteDetail', params: { siteId: 'niesen' } });
  });

  it('shows simultaneous messages one after another', async () => {
    const { services } = await renderMessages('siteClosed', 'noticeAdded');
    expect(screen.getByText('Niesen is now closed')).toBeOnTheScreen();

    await advanceTime(services, 8 * SECOND_MS);

    expect(screen.getByText('New notice for Niesen')).toBeOnTheScreen();
  });
});
