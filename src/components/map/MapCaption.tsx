import { View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from '../AppText';

/** Small print that stays legible above a map. The parent positions it. */
export function MapCaption({ text }: { text: string }) {
  return (
    <View style={useStyles().caption}>
      <AppText variant="axisLabel" weight="regular" maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.segment,
    backgroundColor: colors.surface,
    opacity: 0.92,
    pointerEvents: 'none',
  },
}));
