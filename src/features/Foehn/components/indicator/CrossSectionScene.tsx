import type { FoehnEpisode } from '@favonio/domain';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { useWeatherChartColors } from '@/hooks/useWeatherChartColors';

export const SCENE_SIZE = { width: 326, height: 142 };

const PATHS = {
  mountain: 'M0 118L40 114L72 100L88 102L116 72L128 78L160 42L178 64L190 60L222 96L240 100L268 116L326 119V142H0Z',
  leeSlope: 'M160 42L178 64L190 60L222 96L240 100L268 116L326 119V142H186L170 100L174 80Z',
  snow: 'M160 42L178 64L166 59L160 66L154 58L143 61Z',
  cloud: 'M42 68A11 11 0 0 1 42 46A16 16 0 0 1 72 37A19 19 0 0 1 107 32A20 20 0 0 1 138 35Q156 34 160 44V68Z',
  rain: 'M45 72l-8 20M57 72l-8 20M69 72l-8 20M81 72l-8 20M93 72l-8 20M105 72l-8 20',
  lenticularCloud: 'M186 18Q211 7 236 18Q211 24 186 18Z',
  ascent: 'M12 102C70 98 108 29 158 29',
  descent: 'M158 29C206 29 222 98 290 102',
  arrowHead: 'M289 95L304 103L288 110Z',
};

const DESCENT_COLORS = { tendency: 'textSecondary', possible: 'warning', likely: 'error' } as const;

function Mountain() {
  const chartColors = useWeatherChartColors();
  return (
    <G>
      <Path d={PATHS.mountain} fill={chartColors.mountain} />
      <Path d={PATHS.leeSlope} fill={chartColors.mountainLit} />
      <Path d={PATHS.snow} fill={chartColors.snow} />
    </G>
  );
}

/** The Alps with a flow from left to right, or without a flow if `strength` is undefined. */
export function CrossSectionScene({ strength }: { strength: FoehnEpisode['strength'] | undefined }) {
  const colors = useThemeColors();
  const chartColors = useWeatherChartColors();
  if (!strength) {
    return (
      <G>
        <Rect {...SCENE_SIZE} fill={colors.surfaceMuted} />
        <Mountain />
      </G>
    );
  }

  const descentColor = colors[DESCENT_COLORS[strength]];
  const isTendency = strength === 'tendency';
  return (
    <G>
      <Defs>
        <LinearGradient id="foehnSky" x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0.35" stopColor={chartColors.windwardSky} />
          <Stop offset="0.7" stopColor={chartColors.leeSky} />
        </LinearGradient>
      </Defs>
      <Rect {...SCENE_SIZE} fill="url(#foehnSky)" />
      {!isTendency && <Path d={PATHS.cloud} fill={chartColors.cloudFill} />}
      {strength === 'likely' && (
        <G>
          <Path
            d={PATHS.rain}
            stroke={colors.chartPrecipitation}
            strokeWidth={1.3}
            strokeDasharray="4 4"
            opacity={0.7}
          />
          <Path d={PATHS.lenticularCloud} fill={chartColors.cloudFill} stroke={colors.track} />
        </G>
      )}
      <Mountain />
      <G
        fill="none"
        strokeWidth={isTendency ? 2 : 3}
        strokeDasharray={isTendency ? '5 6' : undefined}
        strokeLinecap="round"
      >
        <Path d={PATHS.ascent} stroke={colors.chartPrecipitation} />
        <Path d={PATHS.descent} stroke={descentColor} />
      </G>
      <Path d={PATHS.arrowHead} fill={descentColor} />
    </G>
  );
}
