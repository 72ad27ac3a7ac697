import { thresholdLevelStyles } from '@/constants/thresholdLevelStyles';

/** `none` is grey like `unknown`, never green: Föhn also occurs below the thresholds. */
export const foehnLevelStyles = {
  ...thresholdLevelStyles,
  unknown: { ...thresholdLevelStyles.none, icon: 'help-circle' },
} as const;
