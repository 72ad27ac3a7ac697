import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';

import { LegendEntry } from '@/components/charts/LegendEntry';
import { Row } from '@/components/Row';
import { useThemeColors } from '@/hooks/useThemeColors';

const LEGEND_ITEMS = [
  { measure: 'mean', color: 'textPrimary', dashPattern: undefined },
  { measure: 'gust', color: 'textSecondary', dashPattern: '3 3' },
] as const;

export function WindLegend() {
  const { t } = useTranslation('stations');
  const colors = useThemeColors();
  return (
    <Row gap="lg" justify="center" isWrapping aria-hidden>
      {LEGEND_ITEMS.map(({ measure, color, dashPattern }) => (
        <LegendEntry key={measure} label={t(`wind.${measure}`)}>
          <Line x2={16} y1={6} y2={6} stroke={colors[color]} strokeWidth={2} strokeDasharray={dashPattern} />
        </LegendEntry>
      ))}
    </Row>
  );
}
