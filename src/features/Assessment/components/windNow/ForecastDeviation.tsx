import { findForecastDeviationKmh, type WindStation } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { useStationForecast } from '@/core/models/Assessment/Assessment';

/** Draws nothing unless the station differs clearly from the forecast for its own position. */
export function ForecastDeviation({ station }: { station: WindStation }) {
  const { t } = useTranslation('assessment');
  const forecast = useStationForecast(station.id).data;
  const deviationKmh = forecast ? findForecastDeviationKmh(station.reading, forecast) : null;
  if (deviationKmh === null) {
    return null;
  }
  const values = { name: station.name, value: Math.abs(deviationKmh) };
  return deviationKmh > 0 ? (
    <Callout tone="warning" icon="trending-up" message={t('windNow.aboveForecast', values)} />
  ) : (
    <Callout tone="info" icon="trending-down" message={t('windNow.belowForecast', values)} />
  );
}
