import {
  feedbackAuthorSchema,
  feedbackListItemSchema,
  type FeedbackFilter,
  type FeedbackListItem,
  type ListFeedbackRequest,
  type SetFeedbackStatusRequest,
} from '@favonio/domain';
import { FieldPath, Timestamp, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

export function createFeedbackReviewRepository(firestore: Firestore) {
  const feedback = firestore.collection('feedback');

  function createFilterQuery({ status, category }: FeedbackFilter) {
    const statusQuery = feedback.where('status', '==', status);
    return category === null ? statusQuery : statusQuery.where('category', '==', category);
  }

  async function readAuthor(memberId: string): Promise<FeedbackListItem['author']> {
    const memberDocument = await firestore.collection('members').doc(memberId).get();
    return memberDocument.exists ? feedbackAuthorSchema.parse(memberDocument.data()) : null;
  }

  async function readListItem(document: DocumentSnapshot): Promise<FeedbackListItem> {
    const memberId = document.get('memberId');
    return feedbackListItemSchema.parse({
      ...document.data(),
      id: document.id,
      createdAt: document.get('createdAt').toMillis(),
      author: memberId === null ? null : await readAuthor(memberId),
    });
  }

  return {
    /** Newest first. */
    async readFeedback({ cursor, ...filter }: ListFeedbackRequest, limit: number): Promise<FeedbackListItem[]> {
      const query = createFilterQuery(filter)
        .orderBy('createdAt', 'desc')
        .orderBy(FieldPath.documentId(), 'desc')
        .limit(limit);
      const snapshot = await (cursor ? query.startAfter(Timestamp.fromMillis(cursor[0]), cursor[1]) : query).get();
      return Promise.all(snapshot.docs.map(readListItem));
    },

    async countFeedback(filter: FeedbackFilter): Promise<number> {
      return (await createFilterQuery(filter).count().get()).data().count;
    },

    /** Returns false if the feedback does not exist. */
    writeStatus({ feedbackId, status }: SetFeedbackStatusRequest): Promise<boolean> {
      return firestore.runTransaction(async (transaction) => {
        const document = await transaction.get(feedback.doc(feedbackId));
        if (document.exists) {
          transaction.update(document.ref, { status });
        }
        return document.exists;
      });
    },
  };
}
