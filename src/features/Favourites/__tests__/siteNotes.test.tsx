import { MINUTE_MS } from '@favonio/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { BackButton } from '@/components/screen/BackButton';
import { enqueueMutation } from '@/core/models/Mutation/Mutation';
import { RefusedRequestError } from '@/core/services/RefusedRequestError';
import { ConnectionError } from '@/core/services/requestErrors';
import { advanceTime, flushUpdates } from '@tests/support/app/advanceTime';
import { enterText, pressButton } from '@tests/support/app/controlActions';
import { createTestServices } from '@tests/support/app/createTestServices';
import { renderWithSession, restartWithSession, setOnline } from '@tests/support/app/renderWithSession';
import { signInTestMember } from '@tests/support/app/signInTestMember';
import { createTestSiteNote } from '@tests/support/fixtures/createTestMember';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { SiteNoteCard } from '../components/SiteNoteCard';
import { SiteNoteEditor } from '../components/SiteNoteEditor';

const card = <SiteNoteCard site={createTestSite()} />;
const editor = (
  <>
    <BackButton />
    <SiteNoteEditor siteId="niederhorn" />
  </>
);

async function renderAsMember(element: typeof card, storedTexts: string[] = []) {
  const services = createTestServices();
  const { siteNotes } = services.repositories;
  siteNotes.putEntities(...storedTexts.map((text) => createTestSiteNote(text)));
  await signInTestMember(services);
  const getServerTexts = () => siteNotes.getEntities().map(({ text }) => text);
  return { services, siteNotes, getServerTexts, ...(await renderWithSession(element, services)) };
}

async function queueNote(text: string): Promise<void> {
  const document = createTestSiteNote(text);
  await act(() =>
    enqueueMutation({ collectionName: 'siteNotes', documentId: document.id, memberId: 'mira', document }),
  );
  await flushUpdates();
}

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

describe('SiteNoteCard', () => {
  it('offers sign-in to a guest', async () => {
    const { getCurrentRoute } = await renderWithSession(card, createTestServices());

    await pressButton('Sign in to add a note');

    expect(getCurrentRoute()?.name).toBe('SignIn');
  });

  it.each([
    ['Add a note', []],
    ['Edit note', ['Old']],
  ])('opens the editor with "%s"', async (buttonName, storedTexts) => {
    const { getCurrentRoute } = await renderAsMember(card, storedTexts);

    await pressButton(buttonName);

    expect(getCurrentRoute()).toMatchObject({ name: 'SiteNoteEditor', params: { siteId: 'niederhorn' } });
  });
});

describe('SiteNoteEditor', () => {
  it('saves the trimmed text and closes', async () => {
    const { getServerTexts, getCurrentRoute } = await renderAsMember(editor, ['Old']);

    await enterText('Your note', ' New ');
    await pressButton('Save');

    expect(getServerTexts()).toEqual(['New']);
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  it.each([0, 2001])('refuses a text of %i characters', async (length) => {
    await renderAsMember(editor, ['Old']);

    await enterText('Your note', 'a'.repeat(length));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Write between 1 and 2000 characters.');
  });

  it('deletes the note after a confirmation', async () => {
    const { getServerTexts } = await renderAsMember(editor, ['Old']);

    await pressButton('Delete note');
    await pressButton('Delete');

    expect(getServerTexts()).toEqual([]);
  });

  it('keeps and guards typed text when a newer version arrives', async () => {
    const { services, siteNotes } = await renderAsMember(editor, ['Old']);
    await enterText('Your note', 'Typed');
    siteNotes.putEntities(createTestSiteNote('From another phone'));
    await act(() => services.cache.queryClient.refetchQueries({ type: 'active' }));
    await flushUpdates();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Typed');
  });

  it('reports full storage and keeps the text', async () => {
    await renderAsMember(editor);
    await enterText('Your note', 'Typed');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton('Save');

    expect(screen.getByText(/^Not saved\. Free some storage/)).toBeVisible();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Typed');
  });

  it('shows no form offline while the existing note is unknown', async () => {
    const services = createTestServices();
    await signInTestMember(services);
    services.network.setOnline(false);

    await renderWithSession(editor, services);

    expect(screen.getByText('Note did not load')).toBeVisible();
    expect(screen.queryByLabelText('Your note')).toBeNull();
  });
});

describe('mutation queue', () => {
  it('shows an offline change at once, marked as pending', async () => {
    await setOnline((await renderAsMember(card, ['Old'])).services, false);

    await queueNote('New');

    expect(screen.getAllByText(/^(New|Waiting to be sent)$/)).toHaveLength(2);
  });

  it('sends only the last offline change, once, across two restarts', async () => {
    const { services, siteNotes, getServerTexts } = await renderAsMember(card);
    await setOnline(services, false);
    await queueNote('First');
    await queueNote('Second');

    await restartWithSession(card, services);
    await setOnline(services, true);
    await restartWithSession(card, services);

    expect(getServerTexts()).toEqual(['Second']);
    expect(siteNotes.writeCount).toBe(1);
  });

  it('sends a change again if the app was killed during the write', async () => {
    const { services, siteNotes, getServerTexts } = await renderAsMember(card);
    jest.spyOn(siteNotes, 'saveDocument').mockReturnValueOnce(new Promise(() => {}));
    await queueNote('New');

    await restartWithSession(card, services);

    expect(getServerTexts()).toEqual(['New']);
  });

  it('keeps a confirmed change across an offline restart', async () => {
    const { services } = await renderAsMember(card, ['Old']);
    await queueNote('New');
    await setOnline(services, false);

    await restartWithSession(card, services);

    expect(screen.getByText('New')).toBeVisible();
    expect(screen.queryByText('Waiting to be sent')).toBeNull();
  });

  it('retries after a timeout', async () => {
    const { services, siteNotes, getServerTexts } = await renderAsMember(card);
    jest.spyOn(siteNotes, 'saveDocument').mockRejectedValueOnce(new ConnectionError('timeout'));
    await queueNote('New');

    await advanceTime(services, MINUTE_MS);

    expect(getServerTexts()).toEqual(['New']);
  });

  it('keeps a newer change when an older one is confirmed late', async () => {
    const { services, siteNotes } = await renderAsMember(card);
    jest.spyOn(siteNotes, 'saveDocument').mockImplementationOnce((note) => resolveAfter(5000, note));
    await queueNote('First');
    await setOnline(services, false);
    await queueNote('Second');

    await advanceTime(services, 5000);
    await restartWithSession(card, services);

    expect(screen.getByText('Second')).toBeVisible();
  });

  it('ignores a load that began before a confirmed change', async () => {
    const { services, siteNotes } = await renderAsMember(card, ['Old']);
    jest.spyOn(siteNotes, 'fetchDocuments').mockReturnValueOnce(resolveAfter(5000, siteNotes.getEntities()));
    await restartWithSession(card, services);

    await queueNote('New');
    await advanceTime(services, 5000);

    expect(screen.getByText('New')).toBeVisible();
  });

  it('skips a corrupt record and sends the others', async () => {
    const { services, getServerTexts } = await renderAsMember(card);
    await setOnline(services, false);
    await AsyncStorage.setItem('mutation:siteNotes/mira_niesen', '{"collectionName":"siteN');
    await queueNote('New');

    await restartWithSession(card, services);
    await setOnline(services, true);

    expect(getServerTexts()).toEqual(['New']);
  });

  it('reports a refused note with a link to its editor', async () => {
    const { siteNotes, getCurrentRoute } = await renderAsMember(card);
    jest.spyOn(siteNotes, 'saveDocument').mockRejectedValueOnce(new RefusedRequestError('permissionDenied'));
    await queueNote('New');

    await pressButton('Open');

    expect(getCurrentRoute()).toMatchObject({ name: 'SiteNoteEditor', params: { siteId: 'niederhorn' } });
  });

  it('keeps a refused note across a restart until the member retries', async () => {
    const { services, siteNotes, getServerTexts } = await renderAsMember(card, ['Old']);
    jest.spyOn(siteNotes, 'saveDocument').mockRejectedValueOnce(new RefusedRequestError('permissionDenied'));
    await queueNote('New');
    await restartWithSession(card, services);
    expect(getServerTexts()).toEqual(['Old']);

    await pressButton('Retry');

    expect(getServerTexts()).toEqual(['New']);
  });
});
