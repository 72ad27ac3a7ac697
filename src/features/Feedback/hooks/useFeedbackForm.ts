import { feedbackInputSchema, type Feedback } from '@favonio/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getAppVersion } from '@/core/config/getAppVersion';
import { useSessionMemberId } from '@/core/models/Member/Member';
import { useQueuedMutations } from '@/core/models/Mutation/Mutation';
import { useServices } from '@/core/services/ServicesContext';
import { useSubmitMutation } from '@/features/Membership/hooks/useSubmitMutation';

import { useDiagnostics } from './useDiagnostics';

const formSchema = feedbackInputSchema.pick({ category: true, text: true }).extend({ hasDiagnostics: z.boolean() });

/** The form starts with the text of a refused feedback, if there is one, and sending replaces that feedback. */
export function useFeedbackForm() {
  const { t } = useTranslation('feedback');
  const { clock, network } = useServices();
  const memberId = useSessionMemberId();
  const diagnostics = useDiagnostics();
  const submitMutation = useSubmitMutation();
  const queuedMutations = useQueuedMutations('feedback');
  const [refusedFeedback] = useState(() => queuedMutations.find(({ isRefused }) => isRefused)?.document);
  const [feedbackId] = useState(() => refusedFeedback?.id ?? randomUUID());
  const [isStored, setIsStored] = useState(false);

  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: {
      category: refusedFeedback?.category ?? 'bug',
      text: refusedFeedback?.text ?? '',
      hasDiagnostics: false,
    },
  });

  const submitForm = form.handleSubmit(async ({ hasDiagnostics, ...input }) => {
    const document: Feedback = {
      ...input,
      id: feedbackId,
      memberId,
      appVersion: getAppVersion(),
      diagnostics: hasDiagnostics ? diagnostics : null,
      createdAt: clock.getNowMs(),
      status: 'new',
    };
    const mutation = { collectionName: 'feedback', documentId: feedbackId, memberId, document } as const;
    setIsStored(await submitMutation(mutation, { message: t(network.isOnline() ? 'thanks' : 'queued') }));
  });

  return {
    form,
    submitForm,
    diagnostics,
    isStored,
    isSignedIn: memberId !== null,
    wasRefused: Boolean(refusedFeedback),
  };
}
