import { OUTLOOK_UPPER_WIND } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { ChartWindArrow } from '@/components/charts/ChartWindArrow';
import { LegendEntry } from '@/components/charts/LegendEntry';
import { Row } from '@/components/Row';
import { useThemeColors } from '@/hooks/useThemeColors';

const SWATCH = { x: 3, width: 12, height: 12, rx: 3 };

export function OutlookLegend() {
  const { t } = useTranslation('outlook');
  const colors = useThemeColors();
  return (
    <Row isWrapping>
      <LegendEntry label={t('legend.sunshine')}>
        <Rect {...SWATCH} fill={colors.warning} />
      </LegendEntry>
      <LegendEntry label={t('legend.precipitation')}>
        <Rect {...SWATCH} fill={colors.chartPrecipitation} />
      </LegendEntry>
      <LegendEntry label={t('legend.wind', { altitude: OUTLOOK_UPPER_WIND.altitudeM, hour: OUTLOOK_UPPER_WIND.hour })}>
        <ChartWindArrow x={9} y={6} scale={0.48} windKmh={0} dirDeg={270} />
      </LegendEntry>
      <AppText variant="caption" color="textSecondary">
        {t('legend.probability')}
      </AppText>
    </Row>
  );
}
