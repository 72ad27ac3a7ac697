import type { FeedbackListItem } from '@favonio/domain';
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@tests/support/app/controlActions';
import { createEditingServices } from '@tests/support/app/createEditingServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestFeedback } from '@tests/support/fixtures/createTestMember';

import { AdminFeedbackScreen } from '../screens/AdminFeedbackScreen';

/** The fake repository has three items a page. */
const TWO_PAGES = [{}, {}, {}, {}];

/** The texts are "Message 1", "Message 2" and so on. */
async function renderFeedback(itemOverrides: Partial<FeedbackListItem>[]) {
  const services = await createEditingServices('admin');
  const { administration } = services.repositories;
  administration.feedback = itemOverrides.map((overrides, index) => ({
    ...createTestFeedback({ id: `feedback-${index}`, text: `Message ${index + 1}` }),
    author: null,
    ...overrides,
  }));
  await renderScreen(AdminFeedbackScreen, services);
  return administration;
}

describe('AdminFeedbackScreen', () => {
  it('names the member who wrote', async () => {
    await renderFeedback([{ author: { firstName: 'Reto', lastName: 'Caduff', memberNo: '815' } }]);

    expect(screen.getByText('Reto Caduff · 815')).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await renderFeedback([{ category: 'bug' }, { category: 'data' }]);

    await pressControl('radio', 'Data');

    expect(screen.getByText(/^Message/)).toHaveTextContent('Message 2');
  });

  it('moves a message to the list of its new status', async () => {
    await renderFeedback([{}]);

    await pressButton('Mark done');
    expect(screen.getByText('No feedback here')).toBeOnTheScreen();
    await pressControl('tab', 'Done');

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  it('appends the next page', async () => {
    await renderFeedback(TWO_PAGES);

    await pressButton('Load more');

    expect(screen.getAllByText(/^Message/)).toHaveLength(4);
    expect(screen.queryByRole('button', { name: 'Load more' })).not.toBeOnTheScreen();
  });

  it('keeps the first page when the next one fails', async () => {
    const administration = await renderFeedback(TWO_PAGES);
    jest.spyOn(administration, 'listFeedback').mockRejectedValue(new Error('Server failure'));

    await pressButton('Load more');

    expect(screen.getAllByText(/^Message/)).toHaveLength(3);
    expect(screen.getByText('The next entries did not load')).toBeOnTheScreen();
  });
});
