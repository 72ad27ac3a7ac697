import type { Windgram, WindgramColumn } from '@favonio/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { LegendEntry } from '@/components/charts/LegendEntry';
import { Row } from '@/components/Row';
import type { useLowestAirspaceFloor } from '@/core/models/Airspace/Airspace';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AirspaceFloorLine } from './AirspaceFloorLine';
import { CumulusShape } from './ConvectionColumn';

const SWATCH = { width: 17, height: 12, rx: 3 };

interface WindgramLegendProps {
  windgram: Windgram;
  selectedColumn: WindgramColumn;
  /** Undefined without airspace data, and null if the data lists nothing above the site. */
  airspaceFloor: ReturnType<typeof useLowestAirspaceFloor>['data'];
}

function describeCloudBase({ convection }: WindgramColumn, time: string, t: TFunction<'windgram'>): string {
  if (!convection) {
    return t('cloudBaseUnknown', { time });
  }
  return convection.cumulus ? t('cloudBase', { altitude: convection.cumulus.baseM, time }) : t('noCumulus', { time });
}

function describeAirspaceFloor(floor: WindgramLegendProps['airspaceFloor'], t: TFunction<'windgram'>): string {
  if (!floor) {
    return floor === null ? t('airspace.unlisted') : t('airspace.unknown');
  }
  const values = { altitude: floor.altitudeM, name: floor.name };
  return floor.isConditional ? t('airspace.conditionalFloor', values) : t('airspace.floor', values);
}

export function WindgramLegend({ windgram, selectedColumn, airspaceFloor }: WindgramLegendProps) {
  const { t } = useTranslation('windgram');
  const colors = useThemeColors();
  const { formatTime } = useFormatters();
  return (
    <Row isWrapping>
      <LegendEntry label={t('thermals')}>
        <Rect {...SWATCH} fill={colors.chartThermal} />
      </LegendEntry>
      <LegendEntry label={describeCloudBase(selectedColumn, formatTime(selectedColumn.time), t)}>
        <CumulusShape x={0} width={SWATCH.width} topY={0} baseY={SWATCH.height - 1} />
      </LegendEntry>
      {windgram.groundAltitudeM > windgram.bottomM && (
        <LegendEntry label={t('modelGround', { altitude: windgram.groundAltitudeM })}>
          <Rect {...SWATCH} fill={colors.chartTerrain} opacity={0.5} />
        </LegendEntry>
      )}
      <LegendEntry label={describeAirspaceFloor(airspaceFloor, t)}>
        <AirspaceFloorLine x1={0} x2={SWATCH.width} y={SWATCH.height / 2} />
      </LegendEntry>
    </Row>
  );
}
