import type { Notice } from '@favonio/domain';
import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@tests/support/app/controlActions';
import { createEditingServices } from '@tests/support/app/createEditingServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestNotice } from '@tests/support/fixtures/createTestSite';

import { NoticeEditorScreen } from '../screens/NoticeEditorScreen';
import { SiteNoticesScreen } from '../screens/SiteNoticesScreen';

/** Today is Friday 16 April 2027. The editor opens the first of `storedNotices`. */
async function renderNotices(
  component: typeof SiteNoticesScreen | typeof NoticeEditorScreen,
  ...storedNotices: Notice[]
) {
  const services = await createEditingServices('editor');
  const { notices } = services.repositories;
  notices.putEntities(...storedNotices);
  await renderScreen(component, services, { siteId: 'niederhorn', noticeId: storedNotices[0]?.id });
  return { listStoredNotices: () => [...notices.entitiesById.values()] };
}

function listPeriodHeadings(): string[] {
  return screen.getAllByRole('heading', { name: /Active|Upcoming|Past/ }).map((heading) => heading.props.children);
}

describe('SiteNoticesScreen', () => {
  it('lists active, upcoming and past notices', async () => {
    await renderNotices(
      SiteNoticesScreen,
      createTestNotice({ id: 'past', validTo: '2027-04-15' }),
      createTestNotice({ id: 'upcoming', validFrom: '2027-04-17' }),
      createTestNotice({ id: 'active' }),
    );

    expect(listPeriodHeadings()).toEqual(['Active', 'Upcoming', 'Past']);
  });

  it('is empty when only other sites have notices', async () => {
    await renderNotices(SiteNoticesScreen, createTestNotice({ siteId: 'niesen' }));

    expect(screen.getByText('No notices yet')).toBeOnTheScreen();
  });

  it('moves an ended notice to the past at once', async () => {
    const { listStoredNotices } = await renderNotices(SiteNoticesScreen, createTestNotice());

    await pressButton('End now');
    await pressButton('End notice');

    expect(listStoredNotices()).toMatchObject([{ validTo: '2027-04-15' }]);
    expect(listPeriodHeadings()).toEqual(['Past']);
  });

  it('deletes a notice that is ended on its first day', async () => {
    const { listStoredNotices } = await renderNotices(SiteNoticesScreen, createTestNotice({ validFrom: '2027-04-16' }));

    await pressButton('End now');
    await pressButton('End notice');

    expect(listStoredNotices()).toEqual([]);
  });
});

describe('NoticeEditorScreen', () => {
  it('creates a notice whose range spans two months', async () => {
    const { listStoredNotices } = await renderNotices(NoticeEditorScreen);

    await enterText('Notice text', 'Mowing');
    await pressButton('Wednesday 28 April');
    await pressButton('Next month');
    await pressButton('Monday 3 May');
    await pressButton('Save');

    expect(listStoredNotices()).toEqual([
      {
        id: 'generated-1',
        siteId: 'niederhorn',
        text: 'Mowing',
        validFrom: '2027-04-28',
        validTo: '2027-05-03',
        createdBy: 'mira',
      },
    ]);
  });

  it('requires a text', async () => {
    await renderNotices(NoticeEditorScreen);

    await pressButton('Save');

    expect(screen.getByText('Enter 3 to 1000 characters')).toBeOnTheScreen();
  });

  it('extends a notice and keeps its author', async () => {
    const { listStoredNotices } = await renderNotices(NoticeEditorScreen, createTestNotice({ createdBy: 'reto' }));

    await pressControl('tab', /Last day/);
    await pressButton('Friday 30 April');
    await pressButton('Save');

    expect(listStoredNotices()).toMatchObject([{ validFrom: '2027-04-12', validTo: '2027-04-30', createdBy: 'reto' }]);
  });

  it('deletes a notice after a confirmation', async () => {
    const { listStoredNotices } = await renderNotices(NoticeEditorScreen, createTestNotice());

    await pressButton('Delete notice');
    await pressButton('Delete');

    expect(listStoredNotices()).toEqual([]);
  });
});
