import type { Feedback } from '@favonio/domain';
import { range } from 'd3-array';
import { Timestamp } from 'firebase-admin/firestore';

import { invokeCallable } from '@tests/support/backend/invokeCallable';
import { createTestFeedback } from '@tests/support/fixtures/createTestMember';

import { AS_ADMIN, setUpAdministration } from './setUpAdministration';

async function setUpFeedback(feedbackOverrides: Partial<Feedback>[]) {
  const { firestore, callables } = await setUpAdministration();
  const batch = firestore.batch();
  for (const { id, createdAt, ...fields } of feedbackOverrides.map(createTestFeedback)) {
    batch.set(firestore.doc(`feedback/${id}`), { ...fields, createdAt: Timestamp.fromMillis(createdAt) });
  }
  await batch.commit();
  return {
    listFeedback: (request: object = {}) =>
      invokeCallable(callables.listFeedback, { status: 'new', category: null, cursor: null, ...request }, AS_ADMIN),
    setFeedbackStatus: (request: object) => invokeCallable(callables.setFeedbackStatus, request, AS_ADMIN),
  };
}

describe('listFeedback', () => {
  it.each([
    [{ status: 'new' }, ['newer-bug', 'older-idea']],
    [{ category: 'idea' }, ['older-idea']],
    [{ status: 'done' }, ['done-idea']],
  ])('for %j lists %j', async (filter, expectedIds) => {
    const { listFeedback } = await setUpFeedback([
      { id: 'older-idea', createdAt: 1000 },
      { id: 'newer-bug', createdAt: 2000, category: 'bug' },
      { id: 'done-idea', status: 'done' },
    ]);

    expect((await listFeedback(filter)).items.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ['mira', { memberNo: '48213', firstName: 'Mira', lastName: 'Zurfluh' }],
    [null, null],
  ])('resolves the author of memberId %s', async (memberId, author) => {
    const { listFeedback } = await setUpFeedback([{ memberId }]);

    expect((await listFeedback()).items[0]?.author).toEqual(author);
  });

  it('pages through messages with the same creation time', async () => {
    const { listFeedback } = await setUpFeedback(range(10, 32).map((index) => ({ id: `feedback-${index}` })));

    const { nextCursor } = await listFeedback();

    expect(await listFeedback({ cursor: nextCursor })).toMatchObject({
      items: [{ id: 'feedback-11' }, { id: 'feedback-10' }],
      nextCursor: null,
      totalCount: 22,
    });
  });

  it('lists a message of no-break spaces, which the rules accept and the form does not', async () => {
    const { listFeedback } = await setUpFeedback([{ text: '\u00A0'.repeat(10) }]);

    expect((await listFeedback()).items).toHaveLength(1);
  });
});

describe('setFeedbackStatus', () => {
  it('moves a message to the list of its new status', async () => {
    const { listFeedback, setFeedbackStatus } = await setUpFeedback([{ id: 'feedback-1' }]);

    await setFeedbackStatus({ feedbackId: 'feedback-1', status: 'read' });

    expect((await listFeedback({ status: 'read' })).items).toMatchObject([{ id: 'feedback-1' }]);
  });

  it.each([
    [{ feedbackId: 'deleted', status: 'read' }, 'not-found'],
    [{ feedbackId: 'feedback-1', status: 'archived' }, 'invalid-argument'],
  ])('rejects %j with %s', async (request, code) => {
    const { setFeedbackStatus } = await setUpFeedback([{ id: 'feedback-1' }]);

    await expect(setFeedbackStatus(request)).rejects.toMatchObject({ code });
  });
});
