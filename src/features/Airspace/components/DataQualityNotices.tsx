import { isGeodataOutdated } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { useFormatters } from '@/hooks/useFormatters';
import { useClockValue } from '@/hooks/useNowMs';

interface DataQualityNoticesProps {
  outdatedMessageKey: 'quality.outdatedAirspace' | 'quality.outdatedHazards';
  retrievedAtMs: number;
  skippedCount: number;
}

/** Warns when the data has missed its daily updates, or when zones of the feed could not be read. */
export function DataQualityNotices({ outdatedMessageKey, retrievedAtMs, skippedCount }: DataQualityNoticesProps) {
  const { t } = useTranslation('airspace');
  const { formatTime } = useFormatters();
  const isOutdated = useClockValue((nowMs) => isGeodataOutdated(retrievedAtMs, nowMs));
  return (
    <>
      {isOutdated && (
        <Callout
          tone="error"
          icon="clock"
          message={t(outdatedMessageKey, { date: formatTime(retrievedAtMs, 'date') })}
        />
      )}
      {skippedCount > 0 && (
        <Callout tone="error" icon="alert-triangle" message={t('quality.skipped', { count: skippedCount })} />
      )}
    </>
  );
}
