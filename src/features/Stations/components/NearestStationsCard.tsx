import {
  findNearestStations,
  getReadingAgeMs,
  getReadingState,
  type NearbyStation,
  type Site,
  type StationWithReading,
} from '@favonio/domain';
import { max } from 'd3-array';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { SectionHeader } from '@/components/SectionHeader';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { StationRow } from '@/components/wind/StationRow';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { useStations } from '@/core/models/Station/Station';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { formatDistance } from '@/utils/formatNumbers';

function formatHeightDifference(t: TFunction<'stations'>, stationAltitudeM: number | null, site: Site): string {
  if (stationAltitudeM === null) {
    return t('nearest.unknownAltitude');
  }
  const differenceM = stationAltitudeM - site.altitudeM;
  if (differenceM === 0) {
    return t('nearest.sameAltitude');
  }
  return t(differenceM > 0 ? 'nearest.higher' : 'nearest.lower', { metres: Math.abs(differenceM) });
}

/** Stale readings are left out, because their rows say "last seen". */
function findOldestCurrentAgeMs(nearbyStations: NearbyStation[], nowMs: number): number | undefined {
  const readings = nearbyStations.map(({ station }) => station.reading);
  const currentReadings = readings.filter((reading) => getReadingState(reading, nowMs) === 'current');
  return max(currentReadings, (reading) => getReadingAgeMs(reading, nowMs));
}

export function NearestStationsCard({ site }: { site: Site }) {
  const { t } = useTranslation('stations');
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const findNearby = useCallback(
    (stations: StationWithReading[]) => findNearestStations(stations, site, nowMs),
    [site, nowMs],
  );
  const nearbyStations = useDerivedResource(useStations(), findNearby);
  const ageMs = findOldestCurrentAgeMs(nearbyStations.data ?? [], nowMs);

  return (
    <Card>
      <SectionHeader
        icon="radio"
        title={t('nearest.title')}
        detail={ageMs === undefined ? undefined : formatAge(ageMs)}
      />
      <AsyncPanel
        resource={nearbyStations}
        errorTitle={t('errors.readings')}
        skeleton={<SkeletonRows />}
        empty={<AppText color="textSecondary">{t('nearest.empty')}</AppText>}
      >
        {(entries) => (
          <DividedList>
            {entries.map(({ station, distanceM }) => (
              <StationRow
                key={station.id}
                station={station}
                description={`${formatDistance(distanceM)} · ${formatHeightDifference(t, station.altitudeM, site)}`}
                isAgeVisible={false}
              />
            ))}
          </DividedList>
        )}
      </AsyncPanel>
    </Card>
  );
}
