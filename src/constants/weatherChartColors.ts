import type { LapseRateClass } from '@favonio/domain';

/** The colours of the Föhn, emagram, windgram and outlook drawings that have no general token. */
const light = {
  level850: '#4F46E5',
  level700: '#0D8070',
  mountain: '#4A5D50',
  mountainLit: '#5F7465',
  snow: '#CBD5CE',
  windwardSky: '#DDE6F0',
  leeSky: '#FFEFE1',
  cloudFill: '#FFFFFF',
  cloudOutline: '#5B6B85',
  sunshineIcon: '#D97706',
  airspaceFloor: '#857A00',
  inversionBand: '#F8E1FB',
  inversionText: '#86198F',
  lapseRate: {
    inversion: '#C026D3',
    stable: '#1F2937',
    weakLapse: '#0D9488',
    moderateLapse: '#2E9E3A',
    steepLapse: '#EA7A0C',
    superadiabatic: '#D92B2B',
  } satisfies Record<LapseRateClass, string>,
};

const dark: typeof light = {
  level850: '#A5B0FF',
  level700: '#4FD1BD',
  mountain: '#3C4D41',
  mountainLit: '#516557',
  snow: '#AEBAB2',
  windwardSky: '#1D2B3A',
  leeSky: '#38261A',
  cloudFill: '#566476',
  cloudOutline: '#A9B8CF',
  sunshineIcon: '#FBBF24',
  airspaceFloor: '#D9CB4A',
  inversionBand: '#3D2144',
  inversionText: '#F0ABFC',
  lapseRate: {
    inversion: '#E879F9',
    stable: '#E5E7EB',
    weakLapse: '#2DD4BF',
    moderateLapse: '#62C46E',
    steepLapse: '#FB9A3C',
    superadiabatic: '#FF6B6B',
  },
};

export const weatherChartColors = { light, dark };

/** The width repeats the class, so that colour is not the only cue. */
export const lapseRateStrokeWidths: Record<LapseRateClass, number> = {
  inversion: 4,
  stable: 1.8,
  weakLapse: 2.8,
  moderateLapse: 4,
  steepLapse: 5,
  superadiabatic: 6,
};
