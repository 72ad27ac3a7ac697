import { memberIdSchema } from '@favonio/domain';
import { z } from 'zod';

import { createPersistedStore } from '@/core/cache/createPersistedStore';

/** Stored apart from Firebase Auth's user, whose restoration waits for a request on a slow connection. */
const useSessionStore = createPersistedStore('session', z.object({ memberId: memberIdSchema.nullable() }), {
  memberId: null,
});

/** Null for a guest. */
export function useSessionMemberId(): string | null {
  return useSessionStore((state) => state.memberId);
}

export function getSessionMemberId(): string | null {
  return useSessionStore.getState().memberId;
}

export function setSessionMemberId(memberId: string | null): void {
  useSessionStore.setState({ memberId });
}
