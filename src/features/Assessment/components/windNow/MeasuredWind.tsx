import { getReadingAgeMs, type WindStation } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Metric } from '@/components/Metric';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { formatMeanAndGust } from '@/utils/formatNumbers';

export function MeasuredWind({ station: { name, reading } }: { station: WindStation }) {
  const { t } = useTranslation('assessment');
  const { formatAge, formatDirection } = useFormatters();
  const nowMs = useNowMs();
  const origin =
    reading.dirDeg === null
      ? t('windNow.atStation', { name })
      : t('windNow.fromDirection', { direction: formatDirection(reading.dirDeg), name });
  return (
    <>
      <Metric variant="headline" value={formatMeanAndGust(reading)} unit="km/h" />
      <AppText variant="bodySmall" color="textSecondary">
        {origin}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {formatAge(getReadingAgeMs(reading, nowMs))}
      </AppText>
    </>
  );
}
