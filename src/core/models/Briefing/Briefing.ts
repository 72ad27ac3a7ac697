export { estimateBriefingBytes, getBriefingSites } from './briefingAreas';
export { MAX_BRIEFING_SITE_COUNT, type SavedBriefing } from './SavedBriefing';
export {
  cancelBriefingDownload,
  deleteMemberBriefing,
  resumeBriefingDownload,
  startBriefingDownload,
  useBriefingDownload,
} from './briefingDownloadStore';
export { deleteBriefing, restoreBriefing, useSavedBriefing } from './savedBriefingStore';
export { useBriefingChanges } from './useBriefingChanges';
export { useBriefingSync } from './useBriefingSync';
