import { onDocumentCreated } from 'firebase-functions/firestore';

import { createMemberContentRepository } from '../../repositories/accounts/createMemberContentRepository';
import type { AccountContext } from '../../services/accounts/AccountContext';
import { createSignInService } from '../../services/accounts/createSignInService';

export function createAccountTriggers(context: AccountContext) {
  const { secrets } = context.accounts;
  const signInService = createSignInService(context);
  const memberContent = createMemberContentRepository(context.firestore);

  return {
    sendSignInCode: onDocumentCreated(
      { document: 'signInChallenges/{challengeId}', secrets: [...secrets.signIn, ...secrets.mail] },
      ({ params }) => signInService.sendCode(params.challengeId),
    ),

    // An app that is killed before the server confirms its `addDoc` sends the same feedback after the restart.
    deduplicateFeedback: onDocumentCreated('feedback/{feedbackId}', async ({ data }) => {
      const submissionId: unknown = data?.get('submissionId');
      if (typeof submissionId === 'string') {
        await memberContent.deleteDuplicateFeedback(submissionId);
      }
    }),
  };
}
