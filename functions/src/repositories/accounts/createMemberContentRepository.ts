import type { Firestore } from 'firebase-admin/firestore';

const PRIVATE_COLLECTION_NAMES = ['favourites', 'siteNotes', 'signInChallenges'];

export function createMemberContentRepository(firestore: Firestore) {
  async function findDocuments(collectionName: string, fieldName: string, value: string) {
    return (await firestore.collection(collectionName).where(fieldName, '==', value).select().get()).docs;
  }

  return {
    /** Deletes the member's private documents, and keeps their feedback without its author. */
    async removeMemberContent(memberId: string): Promise<void> {
      for (const collectionName of PRIVATE_COLLECTION_NAMES) {
        const documents = await findDocuments(collectionName, 'memberId', memberId);
        await Promise.all(documents.map(({ ref }) => ref.delete()));
      }
      const feedback = await findDocuments('feedback', 'memberId', memberId);
      await Promise.all(feedback.map(({ ref }) => ref.update({ memberId: null })));
    },

    /** Keeps the first of the feedback documents that share `submissionId`. */
    async deleteDuplicateFeedback(submissionId: string): Promise<void> {
      const documents = await findDocuments('feedback', 'submissionId', submissionId);
      documents.sort((first, second) => first.createTime.toMillis() - second.createTime.toMillis());
      await Promise.all(documents.slice(1).map(({ ref }) => ref.delete()));
    },
  };
}
