import {
  createWindgram,
  findSiteAirspace,
  STRONGEST_THERMAL_HOUR,
  type IsoDate,
  type ProfileForecast,
  type Site,
} from '@favonio/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { ForecastSource } from '@/components/forecast/ForecastSource';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useAirspaceVolumes } from '@/core/models/Airspace/Airspace';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { WindgramChart } from './WindgramChart';
import { WindgramLegend } from './WindgramLegend';

interface WindgramDayProps {
  site: Site;
  forecast: ProfileForecast;
  date: IsoDate;
}

export function WindgramDay({ site, forecast, date }: WindgramDayProps) {
  const { t } = useTranslation(['emagram', 'sites']);
  const navigation = useAppNavigation();
  const volumes = useAirspaceVolumes(site, site.altitudeM, date).data?.volumes;
  const airspace = volumes && findSiteAirspace(volumes, site.altitudeM);
  const [selectedHour, setSelectedHour] = useState(STRONGEST_THERMAL_HOUR);
  const windgram = useMemo(() => createWindgram(forecast, date, site.altitudeM), [forecast, date, site.altitudeM]);
  const selectedColumn = windgram.columns.find((column) => column.hour === selectedHour);
  if (!selectedColumn) {
    throw new RangeError(`selectedHour must be an hour of the windgram, received ${selectedHour}`);
  }

  const { name, lat, lon } = site;
  const openEmagram = () => navigation.navigate('Emagram', { name, lat, lon, timeMs: selectedColumn.time });

  return (
    <>
      <WindgramChart
        windgram={windgram}
        selectedColumn={selectedColumn}
        groundLabel={`${t(`sites:type.${site.type}`)} ${site.altitudeM} m`}
        airspaceFloorM={airspace?.overhead?.volume.floor.altitudeM}
        onSelectHour={setSelectedHour}
      />
      <WindgramLegend windgram={windgram} selectedColumn={selectedColumn} airspace={airspace} />
      <Divider />
      <Row justify="space-between">
        <ForecastSource run={forecast} justify="flex-start" />
        <Button
          variant="text"
          label={t('title')}
          trailingIcon="chevron-right"
          style={styles.link}
          onPress={openEmagram}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0, marginVertical: -spacing.sm },
});
