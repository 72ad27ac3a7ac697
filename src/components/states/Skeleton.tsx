import { View, type DimensionValue } from 'react-native';

import { radius } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** One placeholder block. Compose several in the shape of the content. */
export function Skeleton({ height, width = '100%', borderRadius = radius.segment }: SkeletonProps) {
  const colors = useThemeColors();
  return <View style={{ height, width, borderRadius, backgroundColor: colors.divider }} />;
}
