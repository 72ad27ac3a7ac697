import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { useThemeColors } from '@/hooks/useThemeColors';

const SAMPLE_WIDTH = 16;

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
        <Row key={measure}>
          <Svg width={SAMPLE_WIDTH} height={2}>
            <Line
              x2={SAMPLE_WIDTH}
              y1={1}
              y2={1}
              stroke={colors[color]}
              strokeWidth={2}
              strokeDasharray={dashPattern}
            />
          </Svg>
          <AppText variant="caption" color="textSecondary">
            {t(`wind.${measure}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
