import type { ColorToken } from './colors';

export type Tone = 'neutral' | 'positive' | 'info' | 'warning' | 'error' | 'inverse';

export const toneColors: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  positive: { foreground: 'primaryText', background: 'primaryContainer' },
  info: { foreground: 'infoText', background: 'infoContainer' },
  warning: { foreground: 'warningText', background: 'warningBand' },
  error: { foreground: 'error', background: 'errorContainer' },
  inverse: { foreground: 'onSurfaceInverse', background: 'surfaceInverse' },
};
