import { getOrientationDeg, type Orientation } from '@favonio/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { G } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { WindArrowShape } from '@/components/wind/WindArrow';
import { useFormatters } from '@/hooks/useFormatters';

import { RoseCanvas } from './RoseCanvas';
import { getRosePoint } from './roseGeometry';
import { WingShape } from './WingShape';

const CARDINAL_POINTS: Orientation[] = ['N', 'E', 'S', 'W'];
const LABEL_MARGIN = 17;
const WIND_ARROW_INSET = 10;

export interface LabelledRoseProps {
  orientations: readonly Orientation[];
  size?: number;
  /** Greys the usable wedges. */
  isClosed?: boolean;
  /** Enters from the rim. It is not drawn without a direction. */
  wind?: ComponentProps<typeof WindArrowShape>['wind'] | null;
  isWindStale?: boolean;
}

export function LabelledRose({ orientations, size = 140, isClosed, wind, isWindStale }: LabelledRoseProps) {
  const { t } = useTranslation('sites');
  const { formatCompassPoint, formatDirection } = useFormatters();
  const outerRadius = size / 2 - LABEL_MARGIN;
  const innerRadius = outerRadius * 0.32;
  const windDirDeg = wind?.dirDeg ?? null;
  const windPoint = windDirDeg === null ? null : getRosePoint(windDirDeg, outerRadius - WIND_ARROW_INSET);
  const orientationList = orientations.map(formatCompassPoint).join(', ');
  const summary =
    windDirDeg === null || isWindStale
      ? t('rose.summary', { orientations: orientationList })
      : t('rose.summaryWithWind', { orientations: orientationList, direction: formatDirection(windDirDeg) });

  return (
    <View accessible role="img" aria-label={summary}>
      <RoseCanvas size={size} radii={{ innerRadius, outerRadius }} orientations={orientations} isClosed={isClosed}>
        <WingShape radius={innerRadius} />
        {CARDINAL_POINTS.map((point) => (
          <ChartText
            key={point}
            {...getRosePoint(getOrientationDeg(point), outerRadius + LABEL_MARGIN / 2)}
            textAnchor="middle"
            weight="bold"
            color={point === 'N' ? 'textPrimary' : 'textSecondary'}
          >
            {formatCompassPoint(point)}
          </ChartText>
        ))}
        {orientations.map((orientation) => (
          <ChartText
            key={orientation}
            {...getRosePoint(getOrientationDeg(orientation), outerRadius * 0.71)}
            textAnchor="middle"
            weight="bold"
            color="onPrimary"
          >
            {formatCompassPoint(orientation)}
          </ChartText>
        ))}
        {wind && windPoint && (
          <G transform={`translate(${windPoint.x} ${windPoint.y}) scale(1.25)`}>
            <WindArrowShape wind={wind} isStale={isWindStale} />
          </G>
        )}
      </RoseCanvas>
    </View>
  );
}
