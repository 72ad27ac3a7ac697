import { useMutation } from '@tanstack/react-query';

import { SLOW_REQUEST_MS } from '@/core/services/requestTimeout';
import { useHasLasted } from '@/hooks/useHasLasted';

export interface SignInRequestState {
  /** False once the request is slow, so that it can be repeated. */
  isBusy: boolean;
  isSlow: boolean;
  error: Error | null;
}

/** Tracks the latest call of `sendRequest`. A slow call continues, and its result still counts. */
export function useSignInRequest<Input, Result>(sendRequest: (input: Input) => Promise<Result>) {
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: sendRequest,
    networkMode: 'always',
    gcTime: 0,
  });
  const isSlow = useHasLasted(isPending, SLOW_REQUEST_MS);
  const state: SignInRequestState = { isBusy: isPending && !isSlow, isSlow, error };
  return { state, result: data, sendRequest: mutate, resetRequest: reset };
}
