import type { ThresholdLevel } from '@favonio/domain';

import type { ColorToken } from './colors';
import type { Tone } from './tones';

/** Grey, amber and red, each with a symbol of its own. */
export const thresholdLevelStyles = {
  none: { tone: 'neutral', color: 'textSecondary', bandColor: 'surfaceMuted', icon: 'minus' },
  possible: { tone: 'warning', color: 'warningText', bandColor: 'warningBand', icon: 'alert-circle' },
  likely: { tone: 'error', color: 'error', bandColor: 'errorBand', icon: 'alert-triangle' },
} as const satisfies Record<ThresholdLevel, { tone: Tone; color: ColorToken; bandColor: ColorToken; icon: string }>;
