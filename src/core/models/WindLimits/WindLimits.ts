export { selectLimitPreset, setCustomLimits, useWindLimits } from './windLimitsStore';
