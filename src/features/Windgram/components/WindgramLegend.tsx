import type { SiteAirspace, Windgram, WindgramColumn } from '@favonio/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { Callout } from '@/components/Callout';
import { LegendEntry } from '@/components/charts/LegendEntry';
import { Row } from '@/components/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AirspaceFloorLine } from './AirspaceFloorLine';
import { CumulusShape } from './ConvectionColumn';

const SWATCH = { width: 17, height: 12, rx: 3 };

interface WindgramLegendProps {
  windgram: Windgram;
  selectedColumn: WindgramColumn;
  /** Undefined without airspace data. */
  airspace: SiteAirspace | undefined;
}

function describeCloudBase({ convection }: WindgramColumn, time: string, t: TFunction<'windgram'>): string {
  if (!convection) {
    return t('cloudBaseUnknown', { time });
  }
  return convection.cumulus ? t('cloudBase', { altitude: convection.cumulus.baseM, time }) : t('noCumulus', { time });
}

function formatZoneNames(zones: { names: string[]; isConditional: boolean }, t: TFunction<'windgram'>): string {
  const names = zones.names.join(', ');
  return zones.isConditional ? t('airspace.whenActive', { names }) : names;
}

function describeAirspaceFloor(airspace: SiteAirspace | undefined, t: TFunction<'windgram'>): string {
  if (!airspace) {
    return t('airspace.unknown');
  }
  const { overhead } = airspace;
  return overhead
    ? t('airspace.floor', { altitude: overhead.volume.floor.altitudeM, name: formatZoneNames(overhead, t) })
    : t('airspace.unlisted');
}

export function WindgramLegend({ windgram, selectedColumn, airspace }: WindgramLegendProps) {
  const { t } = useTranslation('windgram');
  const colors = useThemeColors();
  const { formatTime } = useFormatters();
  return (
    <>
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
        <LegendEntry label={describeAirspaceFloor(airspace, t)}>
          <AirspaceFloorLine x1={0} x2={SWATCH.width} y={SWATCH.height / 2} />
        </LegendEntry>
      </Row>
      {airspace?.enclosing && (
        <Callout
          tone="warning"
          icon="alert-triangle"
          message={t('airspace.inside', { names: formatZoneNames(airspace.enclosing, t) })}
        />
      )}
    </>
  );
}
