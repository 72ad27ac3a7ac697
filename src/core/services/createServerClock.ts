import { epochMsSchema, MINUTE_MS, type Clock } from '@favonio/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createListenerSet, type Unsubscribe } from '@/utils/createListenerSet';
import { parseStoredJson } from '@/utils/parseStoredJson';

import { logStorageFailure } from '../cache/logStorageFailure';

const STORAGE_KEY = 'serverClock';

/** A server time arrives up to one request timeout late, so a smaller lag is latency, not a clock error. */
const MAX_LATENCY_MS = MINUTE_MS;

const clockStateSchema = z.object({ serverTimeOffsetMs: z.number(), lastServerTimeMs: epochMsSchema });

/** The backend's time. A wrong device clock must not make old data look fresh. */
export interface ServerClock extends Clock {
  restoreState(): Promise<void>;
  recordServerTime(serverTimeMs: number): void;
  /** `listener` is called when a server time moves the clock by more than a minute. */
  subscribeToCorrections(listener: () => void): Unsubscribe;
}

export function createServerClock(deviceClock: Clock, monotonicClock: Clock): ServerClock {
  const corrections = createListenerSet();
  let state = { serverTimeOffsetMs: 0, lastServerTimeMs: 0 };
  let stateMonotonicMs = monotonicClock.getNowMs();

  function getNowMs(): number {
    // The lower bound keeps time running when the device clock is set back while offline.
    const lowerBoundMs = state.lastServerTimeMs + Math.round(monotonicClock.getNowMs() - stateMonotonicMs);
    return Math.max(deviceClock.getNowMs() + state.serverTimeOffsetMs, lowerBoundMs);
  }

  return {
    getNowMs,
    subscribeToCorrections: corrections.addListener,

    async restoreState() {
      state = parseStoredJson(await AsyncStorage.getItem(STORAGE_KEY), clockStateSchema) ?? state;
    },

    recordServerTime(serverTimeMs) {
      const correctionMs = serverTimeMs - getNowMs();
      const isLatency = correctionMs < 0 && correctionMs >= -MAX_LATENCY_MS;
      const serverTimeOffsetMs = isLatency ? state.serverTimeOffsetMs : serverTimeMs - deviceClock.getNowMs();
      state = { serverTimeOffsetMs, lastServerTimeMs: serverTimeMs };
      stateMonotonicMs = monotonicClock.getNowMs();
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)).catch(logStorageFailure);
      if (Math.abs(correctionMs) > MAX_LATENCY_MS) {
        corrections.notifyListeners();
      }
    },
  };
}
