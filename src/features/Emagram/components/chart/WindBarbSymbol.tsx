import { getWindBarb, type Wind, type WindBarb } from '@favonio/domain';
import { range } from 'd3-array';
import { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

const HALF_SHAFT_LENGTH = 11;
const PENNANT_SPACING = 6;
const BARB_SPACING = 3.6;

/** For a north wind: the marks start at the upper, upwind end of the shaft. */
function createMarkPaths({ pennantCount, fullBarbCount, hasHalfBarb }: WindBarb): string[] {
  const firstBarbY = pennantCount * PENNANT_SPACING - HALF_SHAFT_LENGTH;
  const paths = [
    ...range(pennantCount).map((markIndex) => `M0 ${markIndex * PENNANT_SPACING - HALF_SHAFT_LENGTH}l8.5 -3l-8.5 7Z`),
    ...range(fullBarbCount).map((markIndex) => `M0 ${firstBarbY + markIndex * BARB_SPACING}l8.5 -3`),
  ];
  // A lone half barb is set back from the end, so that it is not read as a full one.
  const halfBarbIndex = paths.length === 0 ? 1 : fullBarbCount;
  return hasHalfBarb ? [...paths, `M0 ${firstBarbY + halfBarbIndex * BARB_SPACING}l4.5 -1.6`] : paths;
}

/** A calm is a ring. */
export function WindBarbSymbol({ x, y, wind }: { x: number; y: number; wind: Wind }) {
  const { textPrimary } = useThemeColors();
  const markPaths = createMarkPaths(getWindBarb(wind.windKmh));
  if (markPaths.length === 0) {
    return <Circle cx={x} cy={y} r={4} fill="none" stroke={textPrimary} strokeWidth={1.4} />;
  }
  return (
    <G transform={`translate(${x} ${y}) rotate(${wind.dirDeg})`}>
      <Path
        d={`M0 ${HALF_SHAFT_LENGTH}V${-HALF_SHAFT_LENGTH}${markPaths.join('')}`}
        fill={textPrimary}
        stroke={textPrimary}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cy={HALF_SHAFT_LENGTH} r={2.2} fill={textPrimary} />
    </G>
  );
}
