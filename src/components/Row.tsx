import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '@/constants/layout';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, isWrapping = false, style, ...viewProps }: RowProps) {
  const rowStyle: FlexStyle = {
    flexDirection: 'row',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <View style={[rowStyle, style]} {...viewProps} />;
}
