import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useAirspaceColors } from '../hooks/useAirspaceColors';

const SYMBOL_SIZE = 24;
const AREA = <Rect x={2} y={4} width={20} height={16} rx={4} fillOpacity={0.14} />;

const SYMBOLS = {
  airspace: { colorName: 'controlled', shape: AREA },
  protectedArea: {
    colorName: 'protectedArea',
    shape: (
      <>
        {AREA}
        <Path d="M2.5 13L11 4.5M4 19L18.5 4.5M10.5 20L21.5 9M17.5 20L21.5 16" strokeWidth={1.2} />
      </>
    ),
  },
  cable: {
    colorName: 'cable',
    shape: (
      <>
        <Path d="M3 18L21 6" strokeWidth={2} />
        <Circle cx={3} cy={18} r={1.8} />
        <Circle cx={21} cy={6} r={1.8} />
      </>
    ),
  },
  mast: {
    colorName: 'cable',
    shape: (
      <>
        <Path d="M7 22L12 5L17 22M8.5 17H15.5M10 12H14" fill="none" />
        <Circle cx={12} cy={4} r={1.8} />
      </>
    ),
  },
} as const;

export type AirspaceSymbolKind = keyof typeof SYMBOLS;

/** A decorative miniature of what the map draws. */
export function AirspaceSymbol({ kind }: { kind: AirspaceSymbolKind }) {
  const { colorName, shape } = SYMBOLS[kind];
  const color = useAirspaceColors().lineColors[colorName];
  return (
    <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} aria-hidden>
      <G fill={color} stroke={color} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        {shape}
      </G>
    </Svg>
  );
}
