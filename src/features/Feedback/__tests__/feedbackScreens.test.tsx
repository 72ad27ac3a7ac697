import type { Feedback } from '@favonio/domain';
import { screen } from '@testing-library/react-native';

import { RefusedRequestError } from '@/core/services/RefusedRequestError';
import { enterText, pressButton, pressControl } from '@tests/support/app/controlActions';
import { createTestServices } from '@tests/support/app/createTestServices';
import { renderWithSession, restartWithSession, setOnline } from '@tests/support/app/renderWithSession';
import { selectPickerValue } from '@tests/support/app/selectPickerValue';
import { signInTestMember } from '@tests/support/app/signInTestMember';
import { createTestFeedback } from '@tests/support/fixtures/createTestMember';

import { FeedbackScreen } from '../screens/FeedbackScreen';
import { SentFeedbackScreen } from '../screens/SentFeedbackScreen';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const MESSAGE = 'Please add webcams.';

async function renderForm(services = createTestServices()) {
  const repository = services.repositories.feedback;
  return { services, repository, ...(await renderWithSession(<FeedbackScreen />, services)) };
}

async function sendMessage(): Promise<void> {
  await enterText('Message', MESSAGE);
  await pressButton('Send');
}

describe('FeedbackScreen', () => {
  it.each([
    [9, true],
    [10, false],
    [2000, false],
    [2001, true],
  ])('counts %i characters and sets disabled to %s', async (length, disabled) => {
    await renderForm();

    await enterText('Message', 'a'.repeat(length));

    expect(screen.getByText(`${length} / 2000`)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeVisible();
  });

  it("sends a guest's feedback without diagnostics, confirms it and closes", async () => {
    const { repository, getCurrentRoute } = await renderForm();
    await selectPickerValue('Category', 'idea');

    await sendMessage();

    expect(repository.getEntities()).toMatchObject([
      { category: 'idea', text: MESSAGE, memberId: null, diagnostics: null },
    ]);
    expect(screen.getByText('Thank you for your feedback.')).toBeVisible();
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  it('sends exactly the diagnostics that it shows', async () => {
    const { repository } = await renderForm();
    await pressControl('switch', 'Include diagnostics');
    const diagnostics = screen.getByText(/Network: online/).props.children;

    await sendMessage();

    expect(repository.getEntities()).toMatchObject([{ diagnostics }]);
  });

  it('queues offline and sends once after a restart', async () => {
    const { services, repository } = await renderForm();
    await setOnline(services, false);
    await sendMessage();
    expect(screen.getByText(/when you are back online/)).toBeVisible();

    await restartWithSession(<FeedbackScreen />, services);
    await setOnline(services, true);

    expect(repository.writeCount).toBe(1);
  });

  it('restores the text of refused feedback', async () => {
    const { services, repository } = await renderForm();
    jest.spyOn(repository, 'saveDocument').mockRejectedValueOnce(new RefusedRequestError('permissionDenied'));
    await sendMessage();

    await restartWithSession(<FeedbackScreen />, services);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  it('asks before typed text is discarded', async () => {
    await renderForm();
    await enterText('Message', MESSAGE);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeVisible();
  });
});

describe('SentFeedbackScreen', () => {
  async function renderList(...feedback: Feedback[]) {
    const services = createTestServices();
    services.repositories.feedback.putEntities(...feedback);
    await signInTestMember(services);
    await renderWithSession(<SentFeedbackScreen />, services);
    return services.repositories.feedback;
  }

  it('lists the newest feedback first, with its status', async () => {
    await renderList(createTestFeedback({ id: 'older', createdAt: 1, status: 'done' }), createTestFeedback());

    const statusLabels = screen.getAllByText(/^(Received|Done)$/).map((element) => element.props.children);
    expect(statusLabels).toEqual(['Received', 'Done']);
  });

  it('marks queued feedback', async () => {
    const services = createTestServices();
    await signInTestMember(services);
    services.network.setOnline(false);
    await renderForm(services);
    await sendMessage();

    await restartWithSession(<SentFeedbackScreen />, services);

    expect(screen.getByText('Waiting to be sent')).toBeVisible();
  });

  it('deletes feedback after a confirmation', async () => {
    const repository = await renderList(createTestFeedback());

    await pressButton('Delete feedback');
    await pressButton('Delete');

    expect(repository.getEntities()).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Nothing sent yet' })).toBeVisible();
  });
});
