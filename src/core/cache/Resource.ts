/**
 * - `loading`: there is no data yet.
 * - `ready`: there is data, and no refresh has failed since.
 * - `offline`: there is no connection, or a request is overdue. There may be a stored copy.
 * - `error`: the backend answered with an error. There may be a stored copy.
 */
export type ResourceStatus = 'loading' | 'ready' | 'offline' | 'error';

export interface ResourceState {
  status: ResourceStatus;
  error: Error | null;
  syncedAtMs: number | undefined;
  isRefreshing: boolean;
  /** Never rejects: a failure shows in `status`. */
  refetch: () => Promise<unknown>;
}

/** Server data as screens see it. */
export interface Resource<Data> extends ResourceState {
  data: Data | undefined;
}

const STATUS_PRIORITY: ResourceStatus[] = ['offline', 'error', 'loading'];

/** The state of data derived from several resources: the worst status and the oldest sync time. */
export function mergeResourceStates(states: ResourceState[]): ResourceState {
  const syncTimesMs = states.flatMap((state) => state.syncedAtMs ?? []);
  return {
    status: STATUS_PRIORITY.find((status) => states.some((state) => state.status === status)) ?? 'ready',
    error: states.find((state) => state.error)?.error ?? null,
    syncedAtMs: syncTimesMs.length > 0 ? Math.min(...syncTimesMs) : undefined,
    isRefreshing: states.some((state) => state.isRefreshing),
    refetch: () => Promise.all(states.map((state) => state.refetch())),
  };
}
