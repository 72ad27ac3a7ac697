import { DAY_MS, type Notice, type Site } from '@favonio/domain';

import { useFavourites } from '@/core/models/Favourite/Favourite';
import { noticesQuery } from '@/core/models/Notice/Notice';
import { sitesQuery } from '@/core/models/Site/Site';
import type { PushMessage } from '@/core/services/PushService';
import { createEditingServices } from '@tests/support/app/createEditingServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestFavourite } from '@tests/support/fixtures/createTestMember';
import { createTestNotice, createTestSite } from '@tests/support/fixtures/createTestSite';

import { createInAppPushService } from '../createInAppPushService';

function FavouritesLoader() {
  useFavourites();
  return null;
}

/** An unregistered push service for a member whose only favourite is Niederhorn. Nothing has been synced yet. */
async function setUpPushService() {
  const services = await createEditingServices('member');
  services.repositories.favourites.putEntities(createTestFavourite('site', 'niederhorn'));
  await renderScreen(FavouritesLoader, services);
  const push = createInAppPushService(services);
  const messages: PushMessage[] = [];
  push.onMessage((message) => messages.push(message));
  return {
    push,
    messages,
    deviceClock: services.deviceClock,
    syncSite: (overrides?: Partial<Site>) =>
      services.cache.setEntry(sitesQuery, { value: [createTestSite(overrides)] }),
    syncNotices: (...notices: Notice[]) => services.cache.setEntry(noticesQuery, { value: notices }),
  };
}

describe('without a stored copy', () => {
  it('delivers nothing for the first sync', async () => {
    const { push, messages, syncSite, syncNotices } = await setUpPushService();
    await push.register();

    syncSite({ status: 'closed' });
    syncNotices(createTestNotice());

    expect(messages).toEqual([]);
  });
});

describe('with a stored copy', () => {
  async function setUpRegisteredService() {
    const context = await setUpPushService();
    context.syncSite();
    context.syncNotices(createTestNotice({ id: 'known' }));
    await context.push.register();
    return context;
  }

  it.each(['closed', 'retired'] as const)('delivers one message when a favourite becomes %s', async (status) => {
    const { messages, syncSite } = await setUpRegisteredService();

    syncSite({ status });
    syncSite({ status, description: 'Rockfall' });

    expect(messages).toEqual([{ type: 'siteClosed', siteId: 'niederhorn', siteName: 'Niederhorn' }]);
  });

  it('delivers one message for a new notice, also after a second registration', async () => {
    const { push, messages, syncNotices } = await setUpRegisteredService();
    await push.register();

    syncNotices(createTestNotice({ id: 'new' }));

    expect(messages).toEqual([{ type: 'noticeAdded', siteId: 'niederhorn', siteName: 'Niederhorn' }]);
  });

  it('delivers a stored notice whose first day came while the app was closed', async () => {
    const { push, messages, deviceClock, syncSite, syncNotices } = await setUpPushService();
    const notice = createTestNotice({ validFrom: '2027-04-17' });
    syncSite();
    syncNotices(notice);
    deviceClock.advanceTime(DAY_MS);
    await push.register();

    syncNotices(notice);

    expect(messages).toEqual([{ type: 'noticeAdded', siteId: 'niederhorn', siteName: 'Niederhorn' }]);
  });

  it('delivers nothing for a site that is no favourite', async () => {
    const { messages, syncSite } = await setUpRegisteredService();

    syncSite({ id: 'niesen', status: 'closed' });

    expect(messages).toEqual([]);
  });

  it.each([
    ['an edited notice', { id: 'known', text: 'Edited' }],
    ['an upcoming notice', { validFrom: '2027-04-17' }],
    ['a past notice', { validTo: '2027-04-15' }],
  ])('delivers nothing for %s', async (_description, overrides) => {
    const { messages, syncNotices } = await setUpRegisteredService();

    syncNotices(createTestNotice(overrides));

    expect(messages).toEqual([]);
  });
});
