import type { ColorToken } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';

import { AppText } from './AppText';

interface MetricProps {
  value: string;
  unit: string;
  variant?: TextVariant;
  color?: ColorToken;
}

/** A large numeral followed by a small unit. */
export function Metric({ value, unit, variant = 'metricSmall', color }: MetricProps) {
  return (
    <AppText variant={variant} color={color} weight="black">
      {value}
      <AppText variant="bodySmall" weight="bold" color="textSecondary">
        {` ${unit}`}
      </AppText>
    </AppText>
  );
}
