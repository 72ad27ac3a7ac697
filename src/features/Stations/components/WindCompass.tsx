import {
  calculateMeanDirectionDeg,
  getOrientationDeg,
  interpolateLinear,
  RADIANS_PER_DEGREE,
  type Reading,
} from '@favonio/domain';
import { range } from 'd3-array';
import { pointRadial } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { UNKNOWN_WIND, WindArrowShape } from '@/components/wind/WindArrow';
import { palette } from '@/constants/colors';
import { getWindColors } from '@/constants/windScale';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';

export const COMPASS_SIZE = 138;
const OUTER_RADIUS = COMPASS_SIZE / 2;
const INNER_RADIUS = 48;
const LABEL_RADIUS = 38;
const DOT_RADIUS = 3.8;
const CARDINAL_POINTS = ['N', 'E', 'S', 'W'] as const;

interface WindCompassProps {
  reading: Reading | null;
  isStale: boolean;
  /** Oldest first. */
  recentReadings: Reading[];
}

function CompassDial() {
  const colors = useThemeColors();
  const { formatCompassPoint } = useFormatters();
  return (
    <G>
      <Circle r={OUTER_RADIUS} fill={colors.surfaceMuted} />
      <Circle r={INNER_RADIUS} fill={colors.surface} />
      {range(0, 360, 15).map((angleDeg) => {
        const isMajor = angleDeg % 45 === 0;
        return (
          <Line
            key={angleDeg}
            y1={OUTER_RADIUS - 5}
            y2={OUTER_RADIUS - (isMajor ? 15 : 10)}
            transform={`rotate(${angleDeg})`}
            stroke={isMajor ? colors.textSecondary : colors.border}
          />
        );
      })}
      {CARDINAL_POINTS.map((point) => {
        const [x, y] = pointRadial(getOrientationDeg(point) * RADIANS_PER_DEGREE, LABEL_RADIUS);
        return (
          <ChartText
            key={point}
            x={x}
            y={y}
            textAnchor="middle"
            color={point === 'N' ? 'textPrimary' : 'textSecondary'}
          >
            {formatCompassPoint(point)}
          </ChartText>
        );
      })}
    </G>
  );
}

/** One dot per reading where its wind came from. Newer dots lie further inside, so a steady wind does not hide them. */
function DirectionDots({ readings }: { readings: Reading[] }) {
  return readings.map(({ time, dirDeg, windKmh }, readingIndex) => {
    if (dirDeg === null) {
      return null;
    }
    const recency = (readingIndex + 1) / readings.length;
    const radius = interpolateLinear(OUTER_RADIUS - DOT_RADIUS, INNER_RADIUS + DOT_RADIUS, recency);
    const [x, y] = pointRadial(dirDeg * RADIANS_PER_DEGREE, radius);
    const { fill } = getWindColors(windKmh, 'mean');
    return <Circle key={time} cx={x} cy={y} r={DOT_RADIUS} fill={fill} stroke={palette.neutral950} />;
  });
}

/** The latest wind as an arrow, inside a ring with the directions of the last hour. */
export function WindCompass({ reading, isStale, recentReadings }: WindCompassProps) {
  const { t } = useTranslation('stations');
  const { formatDirection } = useFormatters();
  const meanDirDeg = calculateMeanDirectionDeg(recentReadings);
  const summary =
    meanDirDeg === null ? t('compass.noDirection') : t('compass.summary', { direction: formatDirection(meanDirDeg) });
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width={COMPASS_SIZE} height={COMPASS_SIZE}>
        <G transform={`translate(${OUTER_RADIUS} ${OUTER_RADIUS})`}>
          <CompassDial />
          <DirectionDots readings={recentReadings} />
          <G transform="scale(1.7)">
            <WindArrowShape wind={reading ?? UNKNOWN_WIND} isStale={isStale} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
