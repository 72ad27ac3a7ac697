import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import { size } from '@/constants/layout';

/** Links a narrow block of the column to its legend entry. */
export function LegendNumber({ value }: { value: number }) {
  return (
    <View aria-hidden>
      <IconDisc diameter={size.badge} background="surface">
        <AppText variant="caption" weight="black" maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
      </IconDisc>
    </View>
  );
}
