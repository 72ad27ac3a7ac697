import {
  getDefaultLimitPreset,
  LIMIT_PRESET_NAMES,
  LIMIT_PRESETS,
  windLimitsSchema,
  type LimitPresetName,
  type WindLimits,
} from '@favonio/domain';
import { z } from 'zod';

import { createPersistedStore } from '@/core/cache/createPersistedStore';
import { useToday } from '@/hooks/useToday';

import { useLicences } from '../Member/Member';

const stateSchema = z.object({
  /** Null until the pilot chooses. */
  presetName: z.enum(LIMIT_PRESET_NAMES).nullable(),
  customLimits: windLimitsSchema.nullable(),
});

const useWindLimitsStore = createPersistedStore('windLimits', stateSchema, { presetName: null, customLimits: null });

export function selectLimitPreset(presetName: LimitPresetName): void {
  useWindLimitsStore.setState({ presetName, customLimits: null });
}

export function setCustomLimits(presetName: LimitPresetName, customLimits: WindLimits): void {
  useWindLimitsStore.setState({ presetName, customLimits });
}

export function useWindLimits() {
  const state = useWindLimitsStore();
  const defaultPresetName = getDefaultLimitPreset(useLicences().data ?? [], useToday());
  const presetName = state.presetName ?? defaultPresetName;
  return { presetName, limits: state.customLimits ?? LIMIT_PRESETS[presetName], isCustom: state.customLimits !== null };
}
