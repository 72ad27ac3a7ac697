import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';

import type { NamedPairForecast } from '../../hooks/useFoehnScreen';
import { FoehnChart } from './FoehnChart';
import { FoehnReadout } from './FoehnReadout';

interface FoehnChartCardProps {
  forecast: NamedPairForecast;
  /** The pair selector. */
  children: ReactNode;
}

/** The cursor starts at the peak. */
export function FoehnChartCard({ forecast, children }: FoehnChartCardProps) {
  const { t } = useTranslation('foehn');
  const [touchedTimeMs, setTouchedTimeMs] = useState<number>();
  const { startTime, episodes } = forecast.indicator;
  const cursorTimeMs = Math.max(startTime, touchedTimeMs ?? episodes[0]?.peak.time ?? startTime);
  const cursorHour = forecast.hours.find((hour) => hour.time === cursorTimeMs) ?? {
    time: cursorTimeMs,
    surface: null,
    hpa850: null,
    hpa700: null,
  };

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        {children}
        <AppText variant="caption" color="textSecondary">
          {t('chart.unit')}
        </AppText>
      </Row>
      <FoehnChart forecast={forecast} cursorHour={cursorHour} onSelectTime={setTouchedTimeMs} />
      <Divider />
      <FoehnReadout hour={cursorHour} />
    </Card>
  );
}
