import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from '@/core/cache/createPersistedStore';
import type { AppServices } from '@/core/services/AppServices';
import { ConnectionError } from '@/core/services/requestErrors';

import { downloadBriefing, type BriefingProgress } from './downloadBriefing';
import { briefingSelectionSchema, type BriefingSelection } from './SavedBriefing';
import { deleteBriefing, getSavedBriefing, replaceBriefing } from './savedBriefingStore';

type DownloadState =
  | { status: 'idle' | 'interrupted' | 'failed' }
  | { status: 'running'; progress: BriefingProgress; controller: AbortController };

/** The selection of an unfinished download. It is stored so that the download resumes after a restart. */
const usePendingSelectionStore = createPersistedStore(
  'pendingBriefing',
  z.object({ selection: briefingSelectionSchema.nullable() }),
  { selection: null },
);

export const useBriefingDownload = create<DownloadState>(() => ({ status: 'idle' }));

function setDownloadState(state: DownloadState): void {
  useBriefingDownload.setState(state, true);
}

/** What is already downloaded stays, so the next download continues from there. */
export function cancelBriefingDownload(): void {
  const state = useBriefingDownload.getState();
  if (state.status === 'running') {
    state.controller.abort();
  }
  usePendingSelectionStore.setState({ selection: null });
  setDownloadState({ status: 'idle' });
}

/** Never rejects: the outcome shows in useBriefingDownload. */
export async function startBriefingDownload(services: AppServices, selection: BriefingSelection): Promise<void> {
  cancelBriefingDownload();
  usePendingSelectionStore.setState({ selection });
  const controller = new AbortController();
  const { signal } = controller;

  function onProgress(progress: BriefingProgress): void {
    if (!signal.aborted) {
      setDownloadState({ status: 'running', progress, controller });
    }
  }

  try {
    onProgress({ partName: 'forecasts', fraction: 0 });
    await replaceBriefing(services, await downloadBriefing(services, selection, { signal, onProgress }));
    usePendingSelectionStore.setState({ selection: null });
    setDownloadState({ status: 'idle' });
  } catch (error) {
    if (!signal.aborted) {
      setDownloadState({ status: error instanceof ConnectionError ? 'interrupted' : 'failed' });
    }
  }
}

export async function resumeBriefingDownload(services: AppServices): Promise<void> {
  const { selection } = usePendingSelectionStore.getState();
  if (selection && useBriefingDownload.getState().status !== 'running') {
    await startBriefingDownload(services, selection);
  }
}

/** Removes a briefing and an unfinished download that a member started. A guest's stay. */
export async function deleteMemberBriefing(services: AppServices): Promise<void> {
  if (usePendingSelectionStore.getState().selection?.memberId) {
    cancelBriefingDownload();
  }
  if (getSavedBriefing()?.selection.memberId) {
    await deleteBriefing(services);
  }
}
