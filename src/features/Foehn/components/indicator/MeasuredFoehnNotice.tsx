import { getFoehnDirection, type StationPair } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { thresholdLevelStyles } from '@/constants/thresholdLevelStyles';
import { usePairMeasurement } from '@/core/models/Station/Station';

import { formatEpisodeTitle } from '../../text/foehnLabels';

/** For a forecast without Föhn: warns if the stations already measure it. */
export function MeasuredFoehnNotice({ pair }: { pair: StationPair }) {
  const { t } = useTranslation('foehn');
  const measurement = usePairMeasurement(pair).data;
  if (measurement?.status !== 'current' || measurement.thresholdLevel === 'none' || !measurement.higherPressureSide) {
    return null;
  }
  const { tone, icon } = thresholdLevelStyles[measurement.thresholdLevel];
  const direction = getFoehnDirection(measurement.higherPressureSide);
  const title = formatEpisodeTitle({ direction, strength: measurement.thresholdLevel }, t);
  return <Callout tone={tone} icon={icon} title={title} message={t('measurement.exceedsForecast')} />;
}
