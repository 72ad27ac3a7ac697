import { interpolateSoundingWind, type Sounding } from '@favonio/domain';
import { G, Rect } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { getWindColors } from '@/constants/windScale';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatNumber } from '@/utils/formatNumbers';

import type { EmagramScales } from './createEmagramScales';
import { WindBarbSymbol } from './WindBarbSymbol';

const BADGE = { width: 27, height: 20, rx: 6 };

interface WindColumnProps {
  scales: EmagramScales;
  sounding: Sounding;
  right: number;
}

/** A barb and the speed in km/h at each altitude of the axis. */
export function WindColumn({ scales: { plot, yScale }, sounding, right }: WindColumnProps) {
  const colors = useThemeColors();
  const badgeX = right - BADGE.width - 1;
  return (
    <G>
      <ChartText x={right} y={8} textAnchor="end">
        km/h
      </ChartText>
      {yScale.ticks().map((altitudeM) => {
        const wind = interpolateSoundingWind(sounding, altitudeM);
        const windColors = getWindColors(wind?.windKmh ?? null, 'mean');
        const y = yScale(altitudeM);
        return (
          <G key={altitudeM}>
            {wind && <WindBarbSymbol x={(plot.right + badgeX) / 2} y={y} wind={wind} />}
            <Rect
              {...BADGE}
              x={badgeX}
              y={y - BADGE.height / 2}
              fill={windColors.fill}
              stroke={colors.border}
              strokeWidth={0.5}
            />
            <ChartText
              x={badgeX + BADGE.width / 2}
              y={y}
              textAnchor="middle"
              weight="bold"
              fontSize={12}
              fill={windColors.text}
            >
              {formatNumber(wind?.windKmh)}
            </ChartText>
          </G>
        );
      })}
    </G>
  );
}
