import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { SLOW_REQUEST_MS } from '@/core/services/requestTimeout';

export interface SignInRequestState {
  /** False once the request is slow, so that it can be repeated. */
  isBusy: boolean;
  isSlow: boolean;
  error: Error | null;
}

/** Tracks the latest call of `sendRequest`. A slow call continues, and its result still counts. */
export function useSignInRequest<Input, Result>(sendRequest: (input: Input) => Promise<Result>) {
  const { mutate, reset, data, error, isPending, submittedAt } = useMutation({
    mutationFn: sendRequest,
    networkMode: 'always',
  });
  const [slowSubmissionTimeMs, setSlowSubmissionTimeMs] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(() => setSlowSubmissionTimeMs(submittedAt), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, [submittedAt]);

  const isSlow = isPending && submittedAt === slowSubmissionTimeMs;
  const state: SignInRequestState = { isBusy: isPending && !isSlow, isSlow, error };
  return { state, result: data, sendRequest: mutate, resetRequest: reset };
}
