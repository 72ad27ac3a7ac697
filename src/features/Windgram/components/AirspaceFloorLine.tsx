import { Line } from 'react-native-svg';

import { useWeatherChartColors } from '@/hooks/useWeatherChartColors';

export function AirspaceFloorLine({ x1, x2, y }: { x1: number; x2: number; y: number }) {
  const { airspaceFloor } = useWeatherChartColors();
  return <Line x1={x1} x2={x2} y1={y} y2={y} stroke={airspaceFloor} strokeWidth={2} strokeDasharray="6 3" />;
}
