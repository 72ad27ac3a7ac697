import { feedbackSchema, type Feedback } from '@favonio/domain';
import { FirebaseError } from 'firebase/app';
import { addDoc, collection, serverTimestamp, type Firestore } from 'firebase/firestore';

import { createOwnedCollectionRepository, type OwnedCollection } from '@/core/cache/createOwnedCollectionRepository';
import { runMemberRequest } from '@/core/services/memberRequests';

/** The id under which the feedback was queued becomes `submissionId`, by which the backend removes a duplicate. */
function serialiseFeedback({ id, ...fields }: Feedback) {
  return { ...fields, submissionId: id, createdAt: serverTimestamp() };
}

export function createFeedbackRepository(firestore: Firestore): OwnedCollection<Feedback> {
  const documents = collection(firestore, 'feedback');
  const writesBySubmissionId = new Map<string, Promise<Feedback>>();

  async function addFeedback(feedback: Feedback): Promise<Feedback> {
    try {
      const { id } = await addDoc(documents, serialiseFeedback(feedback));
      return { ...feedback, id };
    } catch (error) {
      // The SDK repeats a write whose acknowledgement was lost.
      if (error instanceof FirebaseError && error.code === 'already-exists') {
        return feedback;
      }
      writesBySubmissionId.delete(feedback.id);
      throw error;
    }
  }

  return {
    ...createOwnedCollectionRepository(documents, feedbackSchema, serialiseFeedback),

    // The SDK keeps a write pending after our timeout, so a retry waits for that write instead of adding another.
    saveDocument(feedback) {
      const write = writesBySubmissionId.get(feedback.id) ?? addFeedback(feedback);
      writesBySubmissionId.set(feedback.id, write);
      return runMemberRequest(() => write);
    },
  };
}
