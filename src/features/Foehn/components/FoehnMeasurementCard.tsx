import { findCrestStation, type PairMeasurement, type Position, type StationPair } from '@favonio/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { ListRow } from '@/components/ListRow';
import { Metric } from '@/components/Metric';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { StationRow } from '@/components/wind/StationRow';
import { thresholdLevelStyles } from '@/constants/thresholdLevelStyles';
import { usePairMeasurement, useStations } from '@/core/models/Station/Station';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { useCurrentHourMs } from '@/hooks/useToday';
import { formatNumber, formatSignedNumber, MISSING_VALUE } from '@/utils/formatNumbers';

import { formatFoehnSubtraction } from '../text/foehnLabels';

/** Shows south minus north, like the forecast above it. */
function MeasuredDifferenceRow({ measurement }: { measurement: PairMeasurement }) {
  const { t } = useTranslation('foehn');
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const isCurrent = measurement.status === 'current';
  const { color, bandColor } = thresholdLevelStyles[isCurrent ? measurement.thresholdLevel : 'none'];
  const details = [
    formatFoehnSubtraction(measurement.names),
    isCurrent ? formatTime(measurement.measuredAtMs) : t('measurement.stale'),
    isCurrent && measurement.pressureReduction === 'providerReduced' && t('measurement.approximate'),
  ];
  const value = isCurrent ? formatSignedNumber(-measurement.differenceHpa) : MISSING_VALUE;

  return (
    <ListRow
      title={t('measurement.title')}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <IconDisc background={bandColor}>
          <Icon name="activity" color={color} />
        </IconDisc>
      }
      trailing={<Metric value={value} unit="hPa" color={color} />}
      onPress={() => navigation.navigate('PressureDifferences')}
    />
  );
}

export function FoehnMeasurementCard({ pair, midpoint }: { pair: StationPair; midpoint: Position | null }) {
  const { t } = useTranslation('foehn');
  const measurement = usePairMeasurement(pair);
  const stations = useStations().data;
  const currentHourMs = useCurrentHourMs();
  const crestStation = useMemo(
    () => stations && midpoint && findCrestStation(stations, midpoint, currentHourMs),
    [stations, midpoint, currentHourMs],
  );
  const skeleton = (
    <Card isList>
      <SkeletonRows rowCount={2} />
    </Card>
  );

  return (
    <AsyncPanel resource={measurement} errorTitle={t('measurement.loadFailed')} skeleton={skeleton}>
      {(data) => (
        <Card isList>
          <DividedList>
            <MeasuredDifferenceRow measurement={data} />
            {crestStation && (
              <StationRow
                station={crestStation}
                description={t('measurement.crestWind', { altitude: formatNumber(crestStation.altitudeM) })}
              />
            )}
          </DividedList>
        </Card>
      )}
    </AsyncPanel>
  );
}
